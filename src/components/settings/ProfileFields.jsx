import FormField from '@/components/common/FormField';

export default function ProfileFields({ control, autoFocus }) {
  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="given-name"
        autoCapitalize="words"
        enterKeyHint="done"
        autoFocus={autoFocus}
      />
      <FormField
        control={control}
        name="heightCm"
        label="Height in cm (optional)"
        inputMode="decimal"
        enterKeyHint="done"
      />
    </>
  );
}

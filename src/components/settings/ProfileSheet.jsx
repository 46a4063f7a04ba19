import Button from '@/components/common/Button';
import ErrorNotice from '@/components/common/ErrorNotice';
import Sheet from '@/components/common/Sheet';
import { useChangeSettings, useProfileForm } from '@/hooks/useSettings';
import ProfileFields from './ProfileFields';

export default function ProfileSheet({ onClose }) {
  const { control, handleSubmit } = useProfileForm();
  const change = useChangeSettings();
  return (
    <Sheet title="About you" onClose={onClose}>
      <ProfileFields control={control} />
      <ErrorNotice error={change.error} />
      <Button
        label="Save"
        onPress={handleSubmit((profile) => change.mutate(profile, { onSuccess: onClose }))}
      />
    </Sheet>
  );
}

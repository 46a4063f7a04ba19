import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import Button from '@/components/common/Button';
import ErrorNotice from '@/components/common/ErrorNotice';
import FormField from '@/components/common/FormField';
import { useSendCode } from '@/hooks/useSignIn';
import { codeRequestSchema } from '@/schema/auth';
import common from '@/styles/common.styles';

export default function EmailForm() {
  const sendCode = useSendCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: '' },
  });
  const submit = handleSubmit(({ email }) =>
    sendCode.mutate(email, { onSuccess: () => router.navigate('/code') }),
  );

  return (
    <View style={common.stack}>
      <FormField
        control={control}
        name="email"
        label="E-mail address"
        hint="New or returning, we send you a code. No password."
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={sendCode.error} />
      <Button label="Send me a code" busy={sendCode.isPending} onPress={submit} />
    </View>
  );
}

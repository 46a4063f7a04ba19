import { useState } from 'react';
import { StyleSheet } from 'react-native';
import ErrorNotice from '@/components/common/ErrorNotice';
import TextField from '@/components/common/TextField';
import { space } from '@/constants/sizes';
import type from '@/constants/type';
import { useVerifyCode } from '@/hooks/useSignIn';
import { LIMITS } from '@/schema/limits';

/** Submits itself when the last digit is typed, pasted or filled in. */
export default function CodeField({ sent }) {
  const [code, setCode] = useState('');
  const verify = useVerifyCode();
  const isWrong = verify.error?.code === 'wrongCode';

  function change(text) {
    const digits = text.replace(/\D/g, '').slice(0, LIMITS.codeDigits);
    if (digits === code || verify.isPending) return;
    setCode(digits);
    verify.reset();
    if (digits.length < LIMITS.codeDigits) return;
    verify.mutate(
      { ...sent, code: digits },
      { onError: (error) => error.code === 'wrongCode' && setCode('') },
    );
  }

  return (
    <>
      <TextField
        autoFocus
        label="Sign-in code"
        hint={
          verify.isPending
            ? 'Checking…'
            : 'It works for 10 minutes. If it hasn’t come, look in your junk folder.'
        }
        error={isWrong ? verify.error.message : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={change}
        style={styles.digits}
      />
      {!isWrong && (
        <ErrorNotice error={verify.error} onRetry={() => verify.mutate(verify.variables)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  digits: {
    fontSize: type.title.fontSize,
    fontWeight: type.title.fontWeight,
    letterSpacing: space.sm,
    textAlign: 'center',
  },
});

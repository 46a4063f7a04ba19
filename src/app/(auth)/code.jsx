import { Redirect } from 'expo-router';
import CodeField from '@/components/auth/CodeField';
import ResendButton from '@/components/auth/ResendButton';
import Page from '@/components/common/Page';
import { useSentCode } from '@/hooks/useSignIn';
import { LIMITS } from '@/schema/limits';

export default function CodeScreen() {
  const sent = useSentCode();
  if (!sent) return <Redirect href="/welcome" />;
  return (
    <Page
      key={sent.requestId}
      hasBack
      title="Check your e-mail"
      subtitle={`We sent a ${LIMITS.codeDigits}-digit code to ${sent.email}.`}
    >
      <CodeField sent={sent} />
      <ResendButton email={sent.email} />
    </Page>
  );
}

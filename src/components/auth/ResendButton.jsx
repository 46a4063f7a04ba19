import Button from '@/components/common/Button';
import ErrorNotice from '@/components/common/ErrorNotice';
import Text from '@/components/common/Text';
import { useCountdown } from '@/hooks/useCountdown';
import { useSendCode } from '@/hooks/useSignIn';
import common from '@/styles/common.styles';

const WAIT_SEC = 30;

export default function ResendButton({ email }) {
  const sendCode = useSendCode();
  const secondsLeft = useCountdown(WAIT_SEC);
  if (secondsLeft > 0) {
    return (
      <Text color="inkSoft" style={common.centredText}>
        You can ask for a new code in {secondsLeft} s
      </Text>
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        label="Send a new code"
        busy={sendCode.isPending}
        onPress={() => sendCode.mutate(email)}
      />
      <ErrorNotice error={sendCode.error} />
    </>
  );
}

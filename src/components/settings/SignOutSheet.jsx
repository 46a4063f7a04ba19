import ConfirmSheet from '@/components/common/ConfirmSheet';
import Notice from '@/components/common/Notice';
import { useSignOut } from '@/hooks/useSignOut';
import { listInWords } from '@/utils/format';

export default function SignOutSheet({ onClose }) {
  const { isChecking, wouldLose, signOut } = useSignOut();
  const isRisky = wouldLose.length > 0;
  return (
    <ConfirmSheet
      title="Sign out?"
      message="This clears your practices and sensor pairings from this phone. Everything that has synced comes back when you sign in again."
      confirmLabel={isChecking ? 'Syncing first…' : isRisky ? 'Sign out and lose them' : 'Sign out'}
      busy={isChecking || signOut.isPending}
      error={signOut.error}
      onConfirm={signOut.mutate}
      onCancel={onClose}
    >
      {isRisky && (
        <Notice
          role="alert"
          tone="adjust"
          icon="warning-outline"
          message={`Only on this phone, and lost if you sign out now: ${listInWords(wouldLose)}.`}
        />
      )}
    </ConfirmSheet>
  );
}

import Notice from '@/components/common/Notice';
import { useSync } from '@/hooks/useSessions';

const MESSAGES = {
  offline: 'You’re offline. This is what is on your phone, and it syncs when you reconnect.',
  failing: 'Couldn’t sync just now. Your practices are safe on this phone.',
};

export default function SyncNotice() {
  const { state, retry } = useSync();
  if (!MESSAGES[state]) return null;
  return (
    <Notice
      role="status"
      icon="cloud-offline-outline"
      message={MESSAGES[state]}
      action={{ label: 'Retry', onPress: retry }}
    />
  );
}

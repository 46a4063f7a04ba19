import Badge from '@/components/common/Badge';

const LINKS = {
  idle: { label: 'Not connected', icon: 'bluetooth-outline', tone: 'neutral' },
  connecting: { label: 'Connecting', icon: 'bluetooth-outline', tone: 'neutral' },
  live: { label: 'Connected', icon: 'checkmark-outline', tone: 'aligned' },
  lost: { label: 'Reconnecting', icon: 'sync-outline', tone: 'adjust' },
  unreachable: { label: 'Can’t connect', icon: 'alert-circle-outline', tone: 'adjust' },
};

export default function LinkBadge({ link }) {
  return <Badge {...LINKS[link]} />;
}

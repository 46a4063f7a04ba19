import { router } from 'expo-router';
import EmptyState from '@/components/common/EmptyState';
import Loading from '@/components/common/Loading';
import { useSync } from '@/hooks/useSessions';

export default function TimelineEmpty({ range, onShowAll }) {
  const { state, hasPulled } = useSync();
  if (!hasPulled && state === 'syncing') return <Loading label="Fetching your practices…" />;
  if (range !== 'all') {
    return (
      <EmptyState
        icon="calendar-outline"
        title={`No practices in the last ${range}`}
        message="Your earlier ones are still here."
        action={{ label: 'Show all', onPress: onShowAll }}
      />
    );
  }
  return (
    <EmptyState
      icon="analytics-outline"
      title="Finish a practice to start your timeline"
      message="Your scores will be charted here."
      action={{ label: 'Find a class', onPress: () => router.navigate('/') }}
    />
  );
}

import { useLocalSearchParams } from 'expo-router';
import EmptyState from '@/components/common/EmptyState';
import LoadFailure from '@/components/common/LoadFailure';
import Loading from '@/components/common/Loading';
import Page from '@/components/common/Page';
import DeleteSessionButton from '@/components/session/DeleteSessionButton';
import SessionReview from '@/components/session/SessionReview';
import { goBack } from '@/hooks/navigation';
import { useSession } from '@/hooks/useSessions';

export default function SessionScreen() {
  const { id } = useLocalSearchParams();
  const { stored, changes } = useSession(id);
  return (
    <Page hasBack>
      {stored.isPending && <Loading label="Opening your practice…" />}
      {stored.isError && (
        <LoadFailure
          title="Couldn’t open this practice"
          error={stored.error}
          onRetry={stored.refetch}
        />
      )}
      {stored.data === null && (
        <EmptyState
          icon="analytics-outline"
          title="This practice isn’t here"
          message="It may have been deleted."
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
      {stored.data ? <SessionReview session={stored.data} changes={changes} /> : null}
      {stored.data || stored.isError ? <DeleteSessionButton id={id} /> : null}
    </Page>
  );
}

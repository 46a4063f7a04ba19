import EmptyState from '@/components/common/EmptyState';
import LoadFailure from '@/components/common/LoadFailure';
import Loading from '@/components/common/Loading';
import Page from '@/components/common/Page';
import { goBack } from '@/hooks/navigation';

/** The page for a class that the phone doesn't have: loading, failed or gone. */
export default function ClassPlaceholder({ load: { isFetching, error, retry } }) {
  const isGone = !isFetching && (!error || error.code === 'notFound');
  return (
    <Page hasBack>
      {isFetching && <Loading label="Loading the class…" />}
      {!isFetching && !isGone && (
        <LoadFailure title="Couldn’t load this class" error={error} onRetry={retry} />
      )}
      {isGone && (
        <EmptyState
          icon="body-outline"
          title="This class isn’t here"
          message="It may have been deleted."
          action={{ label: 'See other classes', onPress: goBack }}
        />
      )}
    </Page>
  );
}

import ErrorNotice from '@/components/common/ErrorNotice';
import LoadFailure from '@/components/common/LoadFailure';
import Loading from '@/components/common/Loading';
import Notice from '@/components/common/Notice';
import { useLibrary, useLibraryRefresh } from '@/hooks/useClasses';

/** Shows its children once the phone has the classes, and says when that copy may be out of date. */
export default function WhenLibraryLoads({ children }) {
  const { loaded } = useLibrary();
  const { error, refetch } = useLibraryRefresh();
  if (!loaded) {
    return error ? (
      <LoadFailure title="Couldn’t load the classes" error={error} onRetry={refetch} />
    ) : (
      <Loading label="Loading classes…" />
    );
  }
  return (
    <>
      {error?.code === 'offline' ? (
        <Notice
          icon="cloud-offline-outline"
          message="You’re offline. These classes are saved on your phone."
        />
      ) : (
        <ErrorNotice error={error} onRetry={refetch} />
      )}
      {children}
    </>
  );
}

import EmptyState from '@/components/common/EmptyState';
import Page from '@/components/common/Page';
import { useServices } from '@/hooks/useServices';

export default function StartFailure() {
  const { auth } = useServices();
  return (
    <Page>
      <EmptyState
        icon="lock-closed-outline"
        title="Couldn’t open your account"
        message="Your phone didn’t let Plumbline read it. Nothing is lost. Check that the phone has some free space, then try again."
        action={{ label: 'Try again', onPress: () => auth.start() }}
      />
    </Page>
  );
}

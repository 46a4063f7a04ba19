import { router } from 'expo-router';
import EmptyState from '@/components/common/EmptyState';
import Page from '@/components/common/Page';

export default function NotFoundScreen() {
  return (
    <Page>
      <EmptyState
        icon="compass-outline"
        title="Nothing here"
        message="This link doesn’t lead anywhere in Plumbline."
        action={{ label: 'Go to the start', onPress: () => router.replace('/') }}
      />
    </Page>
  );
}

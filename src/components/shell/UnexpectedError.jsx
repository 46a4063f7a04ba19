import EmptyState from '@/components/common/EmptyState';
import Page from '@/components/common/Page';

export default function UnexpectedError({ retry }) {
  return (
    <Page>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your practices are safe, and so are any poses that you have just finished."
        action={{ label: 'Back to Plumbline', onPress: retry }}
      />
    </Page>
  );
}

import { router } from 'expo-router';
import Row from '@/components/common/Row';
import { describeSubscription } from '@/components/paywall/subscriptionWords';
import { useSubscription } from '@/hooks/useAccount';

export default function SubscriptionRow() {
  return (
    <Row
      icon="star-outline"
      title="Subscription"
      detail={describeSubscription(useSubscription())}
      onPress={() => router.push('/paywall')}
    />
  );
}

import { useState } from 'react';
import { Linking } from 'react-native';
import Button from '@/components/common/Button';
import Page from '@/components/common/Page';
import CheckoutOutcome from '@/components/paywall/CheckoutOutcome';
import PlanPicker from '@/components/paywall/PlanPicker';
import PremiumFeatures from '@/components/paywall/PremiumFeatures';
import { describePrice, describeSubscription } from '@/components/paywall/subscriptionWords';
import { goBack } from '@/hooks/navigation';
import { useSubscription } from '@/hooks/useAccount';
import { usePurchases } from '@/hooks/usePurchases';
import { isPremium } from '@/schema/subscription';

export default function PaywallScreen() {
  const subscription = useSubscription();
  const { plans, checkout, manageUrl } = usePurchases();
  const [plan, setPlan] = useState('yearly');
  const manageButton = manageUrl ? (
    <Button
      variant="quiet"
      icon="open-outline"
      label="Manage subscription"
      onPress={() => Linking.openURL(manageUrl)}
    />
  ) : null;

  if (isPremium(subscription)) {
    return (
      <Page
        hasBack
        title="You have Premium"
        subtitle={describeSubscription(subscription)}
        footer={<Button label="Done" onPress={goBack} />}
      >
        <PremiumFeatures />
        {manageButton}
      </Page>
    );
  }

  const offer = plans.data?.find((each) => each.plan === plan) ?? plans.data?.[0];
  const isBuying = checkout.isPending && Boolean(checkout.variables);
  const isRestoring = checkout.isPending && !isBuying;
  return (
    <Page
      hasBack
      title="Plumbline Premium"
      subtitle="Beginner classes, sensor feedback and your timeline are always free."
      footer={
        offer && (
          <>
            <CheckoutOutcome checkout={checkout} />
            <Button
              label={`Subscribe for ${describePrice(offer)}`}
              busy={isBuying}
              disabled={isRestoring}
              onPress={() => checkout.mutate(offer.plan)}
            />
            <Button
              variant="quiet"
              label="Restore purchases"
              busy={isRestoring}
              disabled={isBuying}
              onPress={() => checkout.mutate()}
            />
          </>
        )
      }
    >
      <PremiumFeatures />
      <PlanPicker plans={plans} value={offer?.plan} onChange={setPlan} />
      {manageButton}
    </Page>
  );
}

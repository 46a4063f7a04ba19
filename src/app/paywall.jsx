import { useState } from 'react';
import { Linking } from 'react-native';
import Button from '@/components/common/Button';
import Page from '@/components/common/Page';
import CheckoutOutcome from '@/components/paywall/CheckoutOutcome';
import { describeSubscription } from '@/components/paywall/describeSubscription';
import PlanPicker from '@/components/paywall/PlanPicker';
import PremiumFeatures from '@/components/paywall/PremiumFeatures';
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

  const isBuying = checkout.isPending && Boolean(checkout.variables);
  const isRestoring = checkout.isPending && !isBuying;
  return (
    <Page
      hasBack
      title="Plumbline Premium"
      subtitle="Beginner classes, sensor feedback and your timeline are always free."
      footer={
        plans.isSuccess && (
          <>
            <CheckoutOutcome checkout={checkout} />
            <Button
              label={`Subscribe ${plan}`}
              busy={isBuying}
              disabled={isRestoring}
              onPress={() => checkout.mutate(plan)}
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
      <PlanPicker plans={plans} value={plan} onChange={setPlan} />
      {manageButton}
    </Page>
  );
}

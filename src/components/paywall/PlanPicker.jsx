import ChoiceCards from '@/components/common/ChoiceCards';
import ErrorNotice from '@/components/common/ErrorNotice';
import Loading from '@/components/common/Loading';
import Notice from '@/components/common/Notice';
import Text from '@/components/common/Text';
import { capitalise } from '@/utils/format';
import { describePrice } from './subscriptionWords';

export default function PlanPicker({ plans, ...choice }) {
  if (plans.isPending) return <Loading label="Asking the store for prices…" />;
  if (plans.error?.code === 'purchasesUnavailable') return <Notice message={plans.error.message} />;
  if (plans.error) return <ErrorNotice error={plans.error} onRetry={plans.refetch} />;

  const options = plans.data.map(({ plan, priceText }) => ({
    value: plan,
    label: capitalise(plan),
    detail: describePrice({ plan, priceText }),
  }));
  return (
    <>
      <ChoiceCards label="Choose a plan" options={options} {...choice} />
      <Text variant="small" color="inkSoft">
        Your store account is charged now, and again at the same price each month or year until you
        cancel. Cancel in the store at least 24 hours before it renews.
      </Text>
    </>
  );
}

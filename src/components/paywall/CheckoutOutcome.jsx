import ErrorNotice from '@/components/common/ErrorNotice';
import Notice from '@/components/common/Notice';

const OUTCOMES = {
  cancelled: 'Cancelled. You haven’t been charged.',
  pending: 'The store is waiting for your payment. Premium starts when it goes through.',
  nothing: 'The store has no current subscription to restore.',
};

export default function CheckoutOutcome({ checkout }) {
  const message = OUTCOMES[checkout.data];
  return message ? (
    <Notice role="status" message={message} />
  ) : (
    <ErrorNotice error={checkout.error} />
  );
}

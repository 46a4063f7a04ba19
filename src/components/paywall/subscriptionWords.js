import { formatDate } from '@/utils/dates';

const PERIODS = { monthly: 'month', yearly: 'year' };

export const describePrice = ({ plan, priceText }) => `${priceText} a ${PERIODS[plan]}`;

export function describeSubscription({ status, plan, expiresAt }) {
  if (status === 'active') return `Premium ${plan}, paid until ${formatDate(expiresAt)}`;
  if (status === 'grace') return 'Premium, but the last payment failed. Update it in the store.';
  return status === 'expired' ? 'Free. Your Premium has ended.' : 'Free';
}

import { messageOf } from '@/utils/Problem';
import EmptyState from './EmptyState';

export default function LoadFailure({ title, error, onRetry }) {
  return (
    <EmptyState
      icon={error?.code === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={title}
      message={messageOf(error)}
      action={{ label: 'Try again', onPress: () => onRetry() }}
    />
  );
}

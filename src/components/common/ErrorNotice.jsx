import { messageOf } from '@/utils/Problem';
import Notice from './Notice';

export default function ErrorNotice({ error, onRetry }) {
  if (!error) return null;
  return (
    <Notice
      role="alert"
      tone="danger"
      icon={error.code === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      message={messageOf(error)}
      action={onRetry && { label: 'Try again', onPress: () => onRetry() }}
    />
  );
}

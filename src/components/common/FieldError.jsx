import { useAnnouncement } from '@/hooks/useAnnouncement';
import Text from './Text';

export default function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="small" color="danger">
      {message}
    </Text>
  );
}

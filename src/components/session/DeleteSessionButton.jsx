import DeleteButton from '@/components/common/DeleteButton';
import { useDeleteSession } from '@/hooks/useSessions';

export default function DeleteSessionButton({ id }) {
  return (
    <DeleteButton
      label="Delete practice"
      question="Delete this practice?"
      message="It is removed from your timeline on every phone. This can’t be undone."
      deletion={useDeleteSession(id)}
    />
  );
}

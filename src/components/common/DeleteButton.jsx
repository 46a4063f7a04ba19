import { useState } from 'react';
import { goBack } from '@/hooks/navigation';
import Button from './Button';
import ConfirmSheet from './ConfirmSheet';

/** Asks, runs the `deletion` mutation, then leaves the screen of what was deleted. */
export default function DeleteButton({ label, question, message, deletion }) {
  const [isAsking, setAsking] = useState(false);

  function leave() {
    setAsking(false);
    goBack();
  }

  return (
    <>
      <Button variant="danger" icon="trash-outline" label={label} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={question}
          message={message}
          confirmLabel="Delete"
          busy={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate(undefined, { onSuccess: leave })}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import Button from '@/components/common/Button';
import ConfirmSheet from '@/components/common/ConfirmSheet';
import ErrorNotice from '@/components/common/ErrorNotice';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import NextFocus from '@/components/session/NextFocus';
import PoseResults from '@/components/session/PoseResults';
import SessionTotals from '@/components/session/SessionTotals';
import { useSettlePractice, useUnsavedPractice } from '@/hooks/usePractice';

export default function SummaryScreen() {
  const unsaved = useUnsavedPractice();
  const settle = useSettlePractice();
  const [choice, setChoice] = useState(null);
  const isSettled = unsaved === null;

  usePreventRemove(!isSettled, () => setChoice('discard'));
  useEffect(() => {
    if (isSettled) router.dismissTo(choice === 'save' ? '/timeline' : '/');
  }, [isSettled, choice]);

  function save() {
    setChoice('save');
    settle.mutate('save');
  }

  if (isSettled) return <Page />;
  const { session, wasInterrupted } = unsaved;
  return (
    <Page
      title="Your practice"
      subtitle={session.classTitle}
      footer={
        <>
          {choice === 'save' && <ErrorNotice error={settle.error} />}
          <Button label="Save" busy={settle.isPending} onPress={save} />
          <Button
            variant="quiet"
            label="Discard"
            disabled={settle.isPending}
            onPress={() => setChoice('discard')}
          />
        </>
      }
    >
      {wasInterrupted && (
        <Notice
          tone="accent"
          message="Plumbline closed during this class. Here are the poses that you had done."
        />
      )}
      <SessionTotals session={session} />
      <NextFocus session={session} />
      <PoseResults poses={session.poses} />
      {choice === 'discard' && (
        <ConfirmSheet
          title="Discard this practice?"
          message="It won’t appear on your timeline."
          confirmLabel="Discard practice"
          error={settle.variables === 'discard' ? settle.error : null}
          onConfirm={() => settle.mutate('discard')}
          onCancel={() => setChoice(null)}
        />
      )}
    </Page>
  );
}

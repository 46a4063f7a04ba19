import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { goBack } from './navigation';
import { useUnsavedPractice } from './usePractice';

/** Asks before End or the back button stops a class, and moves on once it has ended. */
export function useLeavePractice(practice) {
  const status = useStore(practice.store, (state) => state.status);
  const hasSummary = useUnsavedPractice() !== null;
  const [question, setQuestion] = useState(null);
  const hasEnded = status === 'ended';

  function ask() {
    setQuestion({ wasPaused: status === 'paused' });
    practice.pause();
  }

  usePreventRemove(!hasEnded, () => {
    const hasBegun = practice.store.getState().view.progress > 0;
    if (hasBegun) ask();
    else practice.end();
  });

  useEffect(() => {
    if (hasEnded && hasSummary) router.replace('/session/summary');
    else if (hasEnded) goBack();
  }, [hasEnded, hasSummary]);

  return {
    isAsking: question !== null && !hasEnded,
    ask,
    confirm: practice.end,
    cancel() {
      setQuestion(null);
      if (!question.wasPaused) practice.resume();
    },
  };
}

import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import ClassPlaceholder from '@/components/classes/ClassPlaceholder';
import Practice from '@/components/player/Practice';
import { useClass } from '@/hooks/useClasses';
import { useUnsavedPractice } from '@/hooks/usePractice';

export default function PracticeScreen() {
  const { classId } = useLocalSearchParams();
  const { yogaClass, posesById, needsPremium, load } = useClass(classId);
  const unsaved = useUnsavedPractice();
  // Once begun, a class plays to its end, even if it is edited, deleted or locked meanwhile.
  const [begun, setBegun] = useState(null);

  if (begun) return <Practice {...begun} />;
  if (unsaved) return <Redirect href="/session/summary" />;
  if (needsPremium) return <Redirect href="/paywall" />;
  if (yogaClass) setBegun({ yogaClass, posesById });
  return <ClassPlaceholder load={load} />;
}

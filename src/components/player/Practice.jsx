import { useKeepAwake } from 'expo-keep-awake';
import { usePractice } from '@/hooks/usePractice';
import PracticePage from './PracticePage';

export default function Practice({ yogaClass, posesById }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const practice = usePractice(yogaClass, posesById);
  const poses = yogaClass.steps.map(({ poseId }) => posesById[poseId]);
  return practice && <PracticePage practice={practice} poses={poses} />;
}

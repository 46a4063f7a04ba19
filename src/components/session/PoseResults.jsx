import RowGroup from '@/components/common/RowGroup';
import Section from '@/components/common/Section';
import { useLibrary } from '@/hooks/useClasses';
import PoseResult from './PoseResult';

export default function PoseResults({ poses, changes }) {
  const { posesById } = useLibrary();
  return (
    <Section title="Pose by pose">
      <RowGroup>
        {poses.map((result) => (
          <PoseResult
            key={result.order}
            result={result}
            pose={posesById[result.poseId]}
            change={changes?.[result.order]}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

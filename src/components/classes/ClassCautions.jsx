import Row from '@/components/common/Row';
import RowGroup from '@/components/common/RowGroup';
import Section from '@/components/common/Section';
import { nameWithoutSide } from '@/utils/format';

export default function ClassCautions({ poses }) {
  const byFamily = new Map(
    poses.filter(({ caution }) => caution).map((pose) => [pose.family, pose]),
  );
  if (byFamily.size === 0) return null;
  return (
    <Section title="Take care">
      <RowGroup>
        {[...byFamily.values()].map(({ family, name, caution }) => (
          <Row
            key={family}
            icon="heart-outline"
            title={nameWithoutSide({ name })}
            detail={caution}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

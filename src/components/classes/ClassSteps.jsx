import Row from '@/components/common/Row';
import RowGroup from '@/components/common/RowGroup';
import Section from '@/components/common/Section';
import Text from '@/components/common/Text';
import { formatClock } from '@/utils/format';
import PosePicture from './PosePicture';

export default function ClassSteps({ steps, posesById }) {
  return (
    <Section title="Poses">
      <RowGroup>
        {steps.map(({ order, poseId, holdSec, note }) => {
          const pose = posesById[poseId];
          return (
            <Row
              key={order}
              picture={<PosePicture pose={pose} />}
              title={pose.name}
              detail={note || pose.sanskritName}
            >
              <Text color="inkSoft">{formatClock(holdSec)}</Text>
            </Row>
          );
        })}
      </RowGroup>
    </Section>
  );
}

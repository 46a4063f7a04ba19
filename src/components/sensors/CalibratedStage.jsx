import Badge from '@/components/common/Badge';
import Button from '@/components/common/Button';
import Row from '@/components/common/Row';
import RowGroup from '@/components/common/RowGroup';
import Emblem from './Emblem';
import BigMessage from './BigMessage';
import { describeCalibration, slotTitle } from './sensorWords';

export default function CalibratedStage({ sensors, onDone }) {
  return (
    <BigMessage
      picture={<Emblem icon="checkmark-outline" tone="aligned" />}
      title="You’re all set"
      message="From now on, just put your sensors on and start a class."
      actions={onDone && <Button label="Done" onPress={onDone} />}
    >
      <RowGroup>
        {sensors.map(({ id, bodySlot, calibratedAt }) => (
          <Row key={id} title={slotTitle(bodySlot)}>
            <Badge tone="aligned" label={describeCalibration(calibratedAt)} />
          </Row>
        ))}
      </RowGroup>
    </BigMessage>
  );
}

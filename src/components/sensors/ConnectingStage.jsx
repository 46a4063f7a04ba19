import Button from '@/components/common/Button';
import Row from '@/components/common/Row';
import RowGroup from '@/components/common/RowGroup';
import { describeFailure, nameSensors } from '@/services/sensors/warmUpWords';
import { countOf } from '@/utils/format';
import Emblem from './Emblem';
import LinkBadge from './LinkBadge';
import PhoneFullNotice from './PhoneFullNotice';
import BigMessage from './BigMessage';
import { slotTitle } from './sensorWords';

function wordsFor({ sensors, missing, offering, failure }) {
  const isStuck = missing.length > 0 && missing.every(({ link }) => link !== 'connecting');
  if (offering && isStuck) {
    const next =
      missing.length < sensors.length
        ? 'We’ll go on with the others in a moment.'
        : 'We’ll keep trying.';
    return {
      isTrouble: true,
      title: `Can’t reach ${nameSensors(missing.map(({ bodySlot }) => bodySlot))}`,
      advice: `Check that ${missing.length === 1 ? 'it’s' : 'they’re'} charged and switched on. ${next}`,
    };
  }
  if (failure) return { isTrouble: true, ...describeFailure(failure) };
  return { title: 'Connecting your sensors', advice: 'Switch them on and step onto your mat.' };
}

export default function ConnectingStage({ warmUp, sensors, offering, failure }) {
  const missing = sensors.filter(({ link }) => link !== 'live');
  const liveCount = sensors.length - missing.length;
  const { isTrouble, title, advice } = wordsFor({ sensors, missing, offering, failure });
  const offer = (
    <>
      {liveCount > 0 && (
        <Button
          label={`Go on with ${countOf(liveCount, 'sensor')}`}
          onPress={warmUp.goOnWithConnected}
        />
      )}
      <Button
        variant={liveCount > 0 ? 'quiet' : 'primary'}
        label="Practise without sensors"
        onPress={warmUp.goOnWithoutSensors}
      />
    </>
  );
  return (
    <BigMessage
      picture={isTrouble ? <Emblem icon="alert-outline" tone="adjust" /> : <Emblem tone="accent" />}
      title={title}
      message={advice}
      actions={offering && offer}
    >
      <PhoneFullNotice sensors={sensors} />
      <RowGroup>
        {(isTrouble && missing.length > 0 ? missing : sensors).map(({ id, bodySlot, link }) => (
          <Row key={id} title={slotTitle(bodySlot)}>
            <LinkBadge link={link} />
          </Row>
        ))}
      </RowGroup>
    </BigMessage>
  );
}

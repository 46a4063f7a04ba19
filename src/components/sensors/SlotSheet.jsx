import { useMutation } from '@tanstack/react-query';
import Badge from '@/components/common/Badge';
import ErrorNotice from '@/components/common/ErrorNotice';
import Row from '@/components/common/Row';
import RowGroup from '@/components/common/RowGroup';
import Sheet from '@/components/common/Sheet';
import Text from '@/components/common/Text';
import { useKit } from '@/hooks/sensors/useKit';
import { SLOTS } from '@/schema/slots';
import { slotTitle } from './sensorWords';

/** Picks a sensor's slot by hand. `assign(id, slot)` stores the choice. */
export default function SlotSheet({ sensor, assign, onClose }) {
  const { sensors } = useKit();
  const choice = useMutation({ mutationFn: (slot) => assign(sensor.id, slot), onSuccess: onClose });

  function effectOf(slot) {
    const occupant = sensors.find(({ id, bodySlot }) => bodySlot === slot && id !== sensor.id);
    return occupant && `${sensor.bodySlot ? 'Swaps with' : 'Replaces'} ${occupant.nickname}`;
  }

  return (
    <Sheet title="Where will you wear it?" onClose={onClose}>
      <Text color="inkSoft">{sensor.nickname}</Text>
      <ErrorNotice error={choice.error} />
      <RowGroup>
        {SLOTS.map((slot) => (
          <Row
            key={slot}
            title={slotTitle(slot)}
            detail={effectOf(slot)}
            onPress={() => choice.mutate(slot)}
          >
            {slot === sensor.bodySlot && <Badge label="Worn here now" />}
          </Row>
        ))}
      </RowGroup>
    </Sheet>
  );
}

import { View } from 'react-native';
import Text from '@/components/common/Text';
import colors from '@/constants/colors';
import { SLOTS } from '@/schema/slots';
import common from '@/styles/common.styles';
import styles from '@/styles/sensors.styles';
import PlacementFigure, { MARKER_STYLES } from './PlacementFigure';
import { WORN_ON, slotTitle } from './sensorWords';

const VIEWS = { front: 'Front', back: 'Back' };

/** Where these sensors are worn, and which way. With `pairedSlots`, it marks the ones paired. */
export default function PlacementDiagram({ slots, pairedSlots = [] }) {
  const shown = SLOTS.filter((slot) => slots.includes(slot));
  const marks = Object.fromEntries(
    shown.map((slot, index) => [
      slot,
      {
        label: String(index + 1),
        ...MARKER_STYLES[pairedSlots.includes(slot) ? 'paired' : 'plain'],
      },
    ]),
  );
  return (
    <View style={common.stack}>
      <View role="img" aria-label="Where the sensors sit, front and back" style={styles.figures}>
        {Object.entries(VIEWS).map(([seenFrom, caption]) => (
          <View key={seenFrom} style={common.fill}>
            <PlacementFigure seenFrom={seenFrom} marks={marks} style={styles.figure} />
            <Text variant="badge" color="inkSoft" style={common.centredText}>
              {caption}
            </Text>
          </View>
        ))}
      </View>
      {shown.map((slot) => (
        <View key={slot} style={common.row}>
          <View
            style={[
              common.centred,
              styles.number,
              {
                backgroundColor: marks[slot].backgroundColor,
                borderColor: colors[marks[slot].color],
              },
            ]}
          >
            <Text variant="badge" color={marks[slot].color}>
              {marks[slot].label}
            </Text>
          </View>
          <Text variant="small" color="inkSoft" style={common.fill}>
            <Text variant="small" style={styles.strong}>
              {slotTitle(slot)}
              {pairedSlots.includes(slot) ? ' (paired). ' : '. '}
            </Text>
            {WORN_ON[slot]}
          </Text>
        </View>
      ))}
      <Text variant="small" color="inkSoft">
        Strap each one snugly, with its face away from your skin. Any way up will do.
      </Text>
    </View>
  );
}

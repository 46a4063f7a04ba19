import { ActivityIndicator, View } from 'react-native';
import Card from '@/components/common/Card';
import Text from '@/components/common/Text';
import colors from '@/constants/colors';
import { wigglePrompt } from '@/services/sensors/pairing';
import common from '@/styles/common.styles';
import styles from '@/styles/sensors.styles';
import PlacementDiagram from './PlacementDiagram';
import SlotFigure from './SlotFigure';

function getPromptText({ stage, askedSlot, isTakingLong, pairedSlots }) {
  if (stage === 'wiggling') {
    return [
      wigglePrompt(askedSlot),
      'Turn it quickly back and forth, then mark it so that you know which is which.',
    ];
  }
  if (stage === 'connecting') return ['Connecting', 'Keep your sensors close to the phone.'];
  if (!isTakingLong) {
    const sensorNoun = pairedSlots.length > 0 ? 'new sensors' : 'sensors';
    return [
      `Switch your ${sensorNoun} on`,
      'Keep them close to the phone, and they’ll appear here.',
    ];
  }
  return [
    'Still looking',
    'Check that each sensor is charged, switched on and not connected to another app. WitMotion and Movella DOT sensors work with Plumbline.',
  ];
}

/** The one thing to do next while pairing. */
export default function PairingPrompt({ stage, askedSlot, isTakingLong, pairedSlots }) {
  if (stage === 'wearing') {
    return (
      <View style={common.stack}>
        <Text role="heading" aria-level={2} variant="headline">
          {pairedSlots.length === 1 ? 'Now put it on' : 'Now put them on'}
        </Text>
        <PlacementDiagram slots={pairedSlots} />
      </View>
    );
  }
  const [title, message] = getPromptText({ stage, askedSlot, isTakingLong, pairedSlots });
  return (
    <Card style={[common.row, styles.prompt]}>
      <View aria-live="polite" style={[common.fill, common.tightStack]}>
        <Text role="heading" aria-level={2} variant="headline">
          {title}
        </Text>
        <Text color="inkSoft">{message}</Text>
      </View>
      {askedSlot ? (
        <SlotFigure slot={askedSlot} style={styles.promptFigure} />
      ) : (
        <ActivityIndicator aria-label="Looking for sensors" color={colors.accent} />
      )}
    </Card>
  );
}

import { Pressable, View } from 'react-native';
import PosePicture from '@/components/classes/PosePicture';
import Text from '@/components/common/Text';
import { readHoldSec } from '@/schema/forms';
import common from '@/styles/common.styles';
import styles from '@/styles/designer.styles';

// Single lines keep every row the same height, which dragging relies on.
export default function StepSummary({ pose, step, error, onPress }) {
  const summary = [`${readHoldSec(step.holdSec) ?? 0} s`, step.note.trim()]
    .filter(Boolean)
    .join(' · ');
  return (
    <Pressable
      role="button"
      testID="step"
      onPress={onPress}
      style={({ pressed }) => [common.row, styles.stepBody, pressed && common.pressed]}
    >
      <PosePicture pose={pose} />
      <View style={common.fill}>
        <Text variant="label" numberOfLines={1}>
          {pose.name}
        </Text>
        <Text variant="small" color={error ? 'danger' : 'inkSoft'} numberOfLines={1}>
          {error ?? summary}
        </Text>
      </View>
    </Pressable>
  );
}

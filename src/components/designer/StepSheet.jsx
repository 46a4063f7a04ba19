import { View } from 'react-native';
import Button from '@/components/common/Button';
import FormField from '@/components/common/FormField';
import IconButton from '@/components/common/IconButton';
import Notice from '@/components/common/Notice';
import Sheet from '@/components/common/Sheet';
import Text from '@/components/common/Text';
import { LIMITS } from '@/schema/limits';
import common from '@/styles/common.styles';
import { listInWords } from '@/utils/format';

function describeChecks({ rules }) {
  if (rules.length === 0) return 'This is a rest, so nothing is checked.';
  return `Sensors check: ${listInWords(rules.map(({ label }) => label.toLowerCase()))}.`;
}

export default function StepSheet({ control, index, count, pose, onMove, onRemove, onClose }) {
  const { min, max } = LIMITS.holdSec;
  return (
    <Sheet title={pose.name} onClose={onClose}>
      <View key={index} style={common.stack}>
        <FormField
          control={control}
          name={`steps.${index}.holdSec`}
          label="Hold in seconds"
          hint={`From ${min} to ${max}.`}
          inputMode="numeric"
          selectTextOnFocus
        />
        <FormField
          control={control}
          name={`steps.${index}.note`}
          label="Note (optional)"
          hint="Spoken as you move into the pose."
          multiline
        />
      </View>
      <Notice icon="eye-outline" message={describeChecks(pose)} />
      <View style={common.wrap}>
        <Text variant="label" style={common.fill}>
          Pose {index + 1} of {count}
        </Text>
        <IconButton
          icon="arrow-up"
          label="Move up"
          color="accent"
          disabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label="Move down"
          color="accent"
          disabled={index === count - 1}
          onPress={() => onMove(index, index + 1)}
        />
        <IconButton
          icon="trash-outline"
          label="Remove pose"
          color="danger"
          onPress={() => onRemove(index)}
        />
      </View>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

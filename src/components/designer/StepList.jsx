import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { classDurationSec } from '@/coach/schedule';
import Button from '@/components/common/Button';
import FieldError from '@/components/common/FieldError';
import Section from '@/components/common/Section';
import Text from '@/components/common/Text';
import { readHoldSec } from '@/schema/forms';
import { countOf, formatLength } from '@/utils/format';
import DraggableStep from './DraggableStep';
import PosePicker from './PosePicker';
import StepSheet from './StepSheet';
import StepSummary from './StepSummary';

const USUAL_HOLD = '30';

function describeLength(steps, posesById) {
  const timed = steps.map((step) => ({ ...step, holdSec: Number(readHoldSec(step.holdSec)) || 0 }));
  return `${countOf(steps.length, 'pose')} · ${formatLength(classDurationSec(timed, posesById))} with time to move between them`;
}

export default function StepList({ control, posesById }) {
  // react-hook-form changes its errors in place, which memoising would hide.
  'use no memo';
  const { fields, append, move, remove } = useFieldArray({ control, name: 'steps' });
  const steps = useWatch({ control, name: 'steps' });
  const errors = useFormState({ control }).errors.steps;
  const drag = useSharedValue(null);
  const [isPicking, setPicking] = useState(false);
  const [openId, setOpenId] = useState(null);
  const openIndex = fields.findIndex(({ id }) => id === openId);

  return (
    <Section title="Poses">
      <Text variant="small" color="inkSoft">
        {steps.length > 0
          ? describeLength(steps, posesById)
          : 'Add poses, then tap one to set its hold and note.'}
      </Text>
      <View>
        {fields.map(({ id, poseId }, index) => (
          <DraggableStep
            key={id}
            name={posesById[poseId].name}
            index={index}
            count={fields.length}
            drag={drag}
            onMove={move}
          >
            <StepSummary
              pose={posesById[poseId]}
              step={steps[index] ?? fields[index]}
              error={errors?.[index] && `Tap to fix its ${errors[index].note ? 'note' : 'hold'}`}
              onPress={() => setOpenId(id)}
            />
          </DraggableStep>
        ))}
        <Button variant="secondary" icon="add" label="Add poses" onPress={() => setPicking(true)} />
      </View>
      <FieldError message={errors?.message ?? errors?.root?.message} />
      {isPicking && (
        <PosePicker
          poses={Object.values(posesById)}
          steps={fields}
          onAdd={(poseId) => append({ poseId, holdSec: USUAL_HOLD, note: '' })}
          onClose={() => setPicking(false)}
        />
      )}
      {openIndex >= 0 && (
        <StepSheet
          control={control}
          index={openIndex}
          count={fields.length}
          pose={posesById[fields[openIndex].poseId]}
          onMove={move}
          onRemove={remove}
          onClose={() => setOpenId(null)}
        />
      )}
    </Section>
  );
}

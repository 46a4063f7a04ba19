import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';
import Button from '@/components/common/Button';
import ErrorNotice from '@/components/common/ErrorNotice';
import Page from '@/components/common/Page';
import Section from '@/components/common/Section';
import { goBack } from '@/hooks/navigation';
import { useKit } from '@/hooks/sensors/useKit';
import { defaultNickname } from '@/services/sensors/pairing';
import NearbyRow from './NearbyRow';
import PairingPrompt from './PairingPrompt';
import PhoneFullNotice from './PhoneFullNotice';
import RadioProblem from './RadioProblem';
import SlotSheet from './SlotSheet';
import Suggestions from './Suggestions';
import { RADIO_PROBLEMS } from './radioProblems';

export default function PairingPage({ pairing }) {
  const { radio, sensors } = useKit();
  const { movingIds, error, ...prompt } = useStore(pairing.store);
  const { found, scanProblem } = useStore(pairing.nearby);
  const [choosing, setChoosing] = useState(null);

  const problem = radio in RADIO_PROBLEMS ? radio : scanProblem;
  if (problem) {
    return (
      <Page hasBack scrolls={false}>
        <RadioProblem problem={problem} onWithoutSensors={goBack} />
      </Page>
    );
  }

  const pairedSlots = sensors.map(({ bodySlot }) => bodySlot);
  const nearby = found.map((sensor) => ({
    nickname: defaultNickname(sensor),
    ...sensors.find(({ id }) => id === sensor.id),
    ...sensor,
  }));
  const footer =
    sensors.length > 0 ? (
      <Button
        variant={prompt.stage === 'wearing' ? 'primary' : 'secondary'}
        label="Calibrate"
        onPress={() => router.setParams({ step: 'calibrate' })}
      />
    ) : (
      <Button variant="quiet" label="Practise without sensors" onPress={goBack} />
    );

  return (
    <Page hasBack title="Pair sensors" footer={footer}>
      <PairingPrompt {...prompt} pairedSlots={pairedSlots} />
      <ErrorNotice error={error} />
      {nearby.length > 0 && (
        <Section title="Sensors nearby">
          <PhoneFullNotice sensors={nearby} />
          {nearby.map((sensor) => (
            <NearbyRow
              key={sensor.id}
              sensor={sensor}
              isMoving={movingIds.includes(sensor.id)}
              onPress={() => setChoosing(sensor)}
            />
          ))}
        </Section>
      )}
      <Suggestions
        sensorCount={Math.max(nearby.length, sensors.length)}
        pairedSlots={pairedSlots}
      />
      {choosing ? (
        <SlotSheet sensor={choosing} assign={pairing.assign} onClose={() => setChoosing(null)} />
      ) : null}
    </Page>
  );
}

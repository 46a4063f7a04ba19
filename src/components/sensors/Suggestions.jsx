import { useState } from 'react';
import Chips from '@/components/common/Chips';
import Section from '@/components/common/Section';
import Text from '@/components/common/Text';
import { SLOTS } from '@/schema/slots';
import { countOf } from '@/utils/format';
import PlacementDiagram from './PlacementDiagram';

const KITS = [
  { size: 1, benefit: 'checks how upright you are, and that your shoulders are level.' },
  { size: 2, benefit: 'check your back, hips and shoulders. This is the best place to start.' },
  { size: 4, benefit: 'also check leg height in balances, and your hips when you kneel.' },
  { size: 6, benefit: 'also look after your knees in lunges and balances.' },
];
const OPTIONS = KITS.map(({ size }) => ({ value: size, label: String(size) }));

/** Opens on the kit that suits `sensorCount`, until the user picks another. */
export default function Suggestions({ sensorCount, pairedSlots }) {
  const [chosenSize, setChosenSize] = useState(null);
  const wanted = chosenSize ?? (sensorCount || 2);
  const { size, benefit } = KITS.find((kit) => kit.size >= wanted) ?? KITS.at(-1);
  return (
    <Section title="Where sensors help most">
      <Chips label="Number of sensors" options={OPTIONS} value={size} onChange={setChosenSize} />
      <Text color="inkSoft">{`${countOf(size, 'sensor')} ${benefit}`}</Text>
      <PlacementDiagram slots={SLOTS.slice(0, size)} pairedSlots={pairedSlots} />
    </Section>
  );
}

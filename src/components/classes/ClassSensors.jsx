import { router } from 'expo-router';
import { describeCoverage, measurableRules, slotsByUsefulness } from '@/coach/coverage';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Section from '@/components/common/Section';
import Text from '@/components/common/Text';
import PlacementDiagram from '@/components/sensors/PlacementDiagram';
import { usePairedSlots } from '@/hooks/usePairedSlots';
import { countOf } from '@/utils/format';

function describeChecks(poses, rules, pairedSlots) {
  if (rules.length === 0) return 'This class is all rest, so there is nothing to check or score.';
  if (pairedSlots.length === 0)
    return 'Without sensors this class is guided by voice and isn’t scored. Two, on the chest and pelvis, are enough for live feedback.';
  const checked = measurableRules(rules, pairedSlots);
  if (checked.length === 0)
    return 'Your sensors can’t check these poses, so this class won’t be scored. Wear them on the chest and pelvis first.';
  if (checked.length === rules.length)
    return `Your sensors will check all ${countOf(rules.length, 'point')} of form in this class.`;
  const coached = poses.filter((pose) => measurableRules(pose.rules, pairedSlots).length > 0);
  return `Your sensors will check ${checked.length} of ${rules.length} points of form, in ${countOf(coached.length, 'pose')}: ${describeCoverage(checked).toLowerCase()}.`;
}

export default function ClassSensors({ poses }) {
  const pairedSlots = usePairedSlots();
  const rules = poses.flatMap((pose) => pose.rules);
  return (
    <Section title="Sensors">
      <Card>
        <Text>{describeChecks(poses, rules, pairedSlots)}</Text>
        {rules.length > 0 && (
          <PlacementDiagram slots={slotsByUsefulness(rules)} pairedSlots={pairedSlots} />
        )}
        {pairedSlots.length === 0 && (
          <Button
            variant="secondary"
            icon="bluetooth"
            label="Pair sensors"
            onPress={() => router.push('/sensors/pair')}
          />
        )}
      </Card>
    </Section>
  );
}

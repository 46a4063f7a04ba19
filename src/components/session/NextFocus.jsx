import { StyleSheet } from 'react-native';
import { nextThingToWorkOn } from '@/coach/review';
import Card from '@/components/common/Card';
import Text from '@/components/common/Text';
import colors from '@/constants/colors';
import { space } from '@/constants/sizes';

function adviceFor({ overallScore, sensorsUsed, poses }) {
  if (sensorsUsed === 0)
    return {
      advice: 'Try it with sensors',
      detail: 'Two are enough for spoken feedback and a score.',
    };
  if (overallScore === null)
    return {
      advice: 'Stay in each pose a little longer',
      detail: 'A pose is scored once your sensors have measured it for 3 seconds.',
    };
  const weakest = nextThingToWorkOn(poses);
  if (!weakest)
    return {
      advice: 'Keep doing what you did',
      detail: 'Everything that your sensors checked was well aligned.',
    };
  return { advice: weakest.cueText, detail: `In ${weakest.poseName}` };
}

export default function NextFocus({ session }) {
  const { advice, detail } = adviceFor(session);
  return (
    <Card style={styles.card}>
      <Text variant="badge" color="accent">
        Work on next
      </Text>
      <Text variant="heading">{advice}</Text>
      <Text variant="small" color="inkSoft">
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, borderColor: colors.accentTint, backgroundColor: colors.accentTint },
});

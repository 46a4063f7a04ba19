import { View } from 'react-native';
import ScoreRing from '@/components/common/ScoreRing';
import Text from '@/components/common/Text';
import { usePracticeState } from '@/hooks/usePracticeState';
import common from '@/styles/common.styles';
import styles from '@/styles/player.styles';
import { formatClock } from '@/utils/format';

function describeForm(status, { phase, step, score, isAligned, inPose, coverage }) {
  if (status === 'paused') return { word: 'Resting', coverage: 'Not scored' };
  if (score !== null)
    return isAligned
      ? { word: 'Aligned', color: 'aligned', coverage }
      : { word: 'Adjust', color: 'adjust', coverage };
  if (step.pose.rules.length === 0) return { word: 'Rest', coverage: 'Not scored' };
  if (phase === 'leadIn' || status === 'countingIn')
    return { word: 'Move in', coverage: 'Not scored yet' };
  return inPose
    ? { word: 'Unscored', coverage: 'No sensor for this pose' }
    : { word: 'Resting', coverage: 'Not scored' };
}

function describeClock(status, { phase, step, secondsLeft }) {
  const isHolding = phase === 'hold' && status !== 'countingIn';
  return {
    clockLabel: isHolding ? 'Hold' : 'Get ready',
    isHolding,
    secondsLeft: secondsLeft ?? step.holdStartSec,
  };
}

export default function Gauges({ practice }) {
  const gauges = usePracticeState(practice, ({ status, view }) => ({
    ...describeClock(status, view),
    ...describeForm(status, view),
    score: view.score,
    hasSensors: view.sensors.trackedSlots.length > 0,
  }));
  const { color = 'inkSoft' } = gauges;
  return (
    <View style={styles.gauges}>
      <View accessible role="timer" style={common.centred}>
        <Text variant="display" color={gauges.isHolding ? 'ink' : 'inkSoft'}>
          {formatClock(gauges.secondsLeft)}
        </Text>
        <Text variant="label" color="inkSoft">
          {gauges.clockLabel}
        </Text>
      </View>
      {gauges.hasSensors && (
        <View style={[common.row, styles.ringWords]}>
          <ScoreRing label="Live score" score={gauges.score} color={color} diameter={88} />
          <View style={styles.ringWords}>
            <Text variant="heading" color={color}>
              {gauges.word}
            </Text>
            <Text variant="small" color="inkSoft">
              {gauges.coverage}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

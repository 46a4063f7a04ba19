import { View } from 'react-native';
import Button from '@/components/common/Button';
import Figure from '@/components/figure/Figure';
import { postureSchema } from '@/schema/pose';
import { describeFailure } from '@/services/sensors/warmUpWords';
import common from '@/styles/common.styles';
import styles from '@/styles/sensors.styles';
import Emblem from './Emblem';
import BigMessage from './BigMessage';

// Pairing can come before the pose library has been fetched.
const LEG = { planted: 0 };
const ARM = { lift: 10, out: 90 };
const MOUNTAIN = {
  posture: postureSchema.parse({
    view: { from: 20 },
    leftLeg: LEG,
    rightLeg: LEG,
    leftArm: ARM,
    rightArm: ARM,
  }),
};

function wordsFor(phase, failure) {
  if (phase === 'measuring') return ['Hold still', 'Breathe gently.\nThis takes three seconds.'];
  if (!failure) return ['Stand tall', 'Feet parallel, palms facing your thighs.\nLook ahead.'];
  const { title, advice } = describeFailure(failure);
  return [title, phase === 'stopped' ? advice : `${advice}\nStand tall, and we’ll try again.`];
}

export default function StandingStage({ warmUp, phase, progress, failure }) {
  const [title, message] = wordsFor(phase, failure);
  const percent = Math.round(100 * progress);
  const picture =
    phase === 'stopped' ? (
      <Emblem icon="alert-outline" tone="adjust" />
    ) : (
      <Figure pose={MOUNTAIN} style={styles.standingFigure} />
    );
  const choices = failure && (
    <View style={common.row}>
      <Button
        variant="secondary"
        label="Go on without it"
        style={common.fill}
        onPress={() => warmUp.leaveOut(failure.slot)}
      />
      <Button label="Try again" style={common.fill} onPress={warmUp.retry} />
    </View>
  );
  return (
    <BigMessage picture={picture} title={title} message={message} actions={choices}>
      {phase !== 'stopped' && (
        <View
          role="progressbar"
          aria-label="Calibration"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.progress, { width: `${percent}%` }]} />
        </View>
      )}
    </BigMessage>
  );
}

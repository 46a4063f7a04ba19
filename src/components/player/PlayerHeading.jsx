import { View } from 'react-native';
import Text from '@/components/common/Text';
import { usePracticeState } from '@/hooks/usePracticeState';
import common from '@/styles/common.styles';
import styles from '@/styles/player.styles';
import { capitalise, nameWithoutSide } from '@/utils/format';

export default function PlayerHeading({ practice, poses }) {
  const { order, percent } = usePracticeState(practice, ({ view }) => ({
    order: view.step.order,
    percent: Math.round(view.progress * 100),
  }));
  const [pose, next] = poses.slice(order);
  return (
    <>
      <View
        accessible
        role="progressbar"
        aria-label="Class progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.trackFill, { width: `${percent}%` }]} />
      </View>
      <View style={common.row}>
        <Text variant="small" color="inkSoft">
          Pose {order + 1} of {poses.length}
        </Text>
        <Text variant="small" color="inkSoft" numberOfLines={1} style={styles.next}>
          {next ? `Next: ${next.name}` : 'Last pose'}
        </Text>
      </View>
      <View accessible role="heading" aria-label={pose.name} style={common.wrap}>
        <Text variant="title">{nameWithoutSide(pose)}</Text>
        {pose.side ? (
          <Text variant="headline" color="accent">
            {capitalise(pose.side)}
          </Text>
        ) : null}
      </View>
    </>
  );
}

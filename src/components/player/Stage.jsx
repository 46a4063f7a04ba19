import { VideoView } from 'expo-video';
import { View } from 'react-native';
import Figure from '@/components/figure/Figure';
import { usePracticeState } from '@/hooks/usePracticeState';
import styles from '@/styles/player.styles';

/** The teacher's video, or the pose: with the user's own body over it during a measured hold. */
export default function Stage({ practice }) {
  const { player, pose, body, cuedRuleId } = usePracticeState(
    practice,
    ({ view, videoPlayer, isVideoUnavailable }) =>
      videoPlayer && !isVideoUnavailable
        ? { player: videoPlayer }
        : {
            pose: view.step.pose,
            body: view.score === null ? undefined : view.body,
            cuedRuleId: view.caption?.kind === 'cue' && view.caption.ruleId,
          },
  );
  return (
    <View style={styles.stage}>
      {player ? (
        <VideoView
          player={player}
          nativeControls={false}
          contentFit="contain"
          playsInline
          style={styles.video}
        />
      ) : (
        <Figure
          pose={pose}
          body={body}
          highlightSlots={pose.rules.find(({ id }) => id === cuedRuleId)?.requiredSlots}
          style={styles.figure}
        />
      )}
    </View>
  );
}

import { ScrollView } from 'react-native';
import Button from '@/components/common/Button';
import Text from '@/components/common/Text';
import { usePracticeState } from '@/hooks/usePracticeState';
import common from '@/styles/common.styles';
import styles from '@/styles/player.styles';
import Caption from './Caption';
import Guidance from './Guidance';

/** What the voice is saying, in writing. */
export default function PlayerWords({ practice }) {
  const { status, step, caption } = usePracticeState(practice, ({ status, view }) => ({
    status,
    step: view.step,
    caption: view.caption,
  }));
  const isPaused = status === 'paused';
  return (
    <ScrollView style={styles.words} contentContainerStyle={styles.guidance}>
      {isPaused && (
        <Text variant="title" color="inkSoft" style={common.centredText}>
          Paused
        </Text>
      )}
      {isPaused && practice.canRecalibrate && (
        <Button
          variant="secondary"
          icon="body-outline"
          label="Recalibrate"
          onPress={practice.recalibrate}
        />
      )}
      {!isPaused && (caption ? <Caption caption={caption} /> : <Guidance step={step} />)}
    </ScrollView>
  );
}

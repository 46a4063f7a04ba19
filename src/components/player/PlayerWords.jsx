import { ScrollView, View } from 'react-native';
import Button from '@/components/common/Button';
import Text from '@/components/common/Text';
import { usePracticeState } from '@/hooks/usePracticeState';
import common from '@/styles/common.styles';
import styles from '@/styles/player.styles';
import Caption from './Caption';
import Guidance from './Guidance';

/** What the voice says, in writing. Captions cover the guidance, so that the picture never jumps. */
export default function PlayerWords({ practice }) {
  const { isPaused, step, caption } = usePracticeState(practice, ({ status, view }) => ({
    isPaused: status === 'paused',
    step: view.step,
    caption: view.caption,
  }));
  const isCovered = isPaused || Boolean(caption);
  return (
    <View style={styles.words}>
      <ScrollView
        aria-hidden={isCovered}
        style={isCovered && styles.covered}
        contentContainerStyle={styles.guidance}
      >
        <Guidance step={step} />
      </ScrollView>
      {isCovered && (
        <ScrollView style={styles.overlay} contentContainerStyle={styles.guidance}>
          {isPaused ? (
            <Text variant="title" color="inkSoft" style={common.centredText}>
              Paused
            </Text>
          ) : (
            <Caption caption={caption} />
          )}
          {isPaused && practice.canRecalibrate && (
            <Button
              variant="secondary"
              icon="body-outline"
              label="Recalibrate"
              onPress={practice.recalibrate}
            />
          )}
        </ScrollView>
      )}
    </View>
  );
}

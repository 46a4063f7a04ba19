import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/common/Button';
import ErrorNotice from '@/components/common/ErrorNotice';
import Row from '@/components/common/Row';
import RowGroup from '@/components/common/RowGroup';
import SwitchRow from '@/components/common/SwitchRow';
import Text from '@/components/common/Text';
import NoVoiceNotice from '@/components/player/NoVoiceNotice';
import colors from '@/constants/colors';
import { size, space } from '@/constants/sizes';
import { useUser } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { useChangeSettings } from '@/hooks/useSettings';
import FeedbackLevelPicker from './FeedbackLevelPicker';

const SAMPLE_CUE = 'Lift your chest, and stand tall.';

export default function CoachSettings() {
  const { feedbackLevel, voiceOn, cueVolume } = useUser();
  const { voice } = useServices();
  const change = useChangeSettings();

  function playSample() {
    const closeVoice = voice.open();
    voice.stop();
    voice.giveFeedback(SAMPLE_CUE, cueVolume).then(closeVoice);
  }

  return (
    <>
      <ErrorNotice error={change.error} />
      <FeedbackLevelPicker
        value={feedbackLevel}
        onChange={(level) => change.mutate({ feedbackLevel: level })}
      />
      <RowGroup>
        <SwitchRow
          title="Cue voice"
          detail={
            voiceOn
              ? 'Cues are spoken aloud.'
              : 'Cues come as a caption and a tap. The class is still spoken.'
          }
          value={voiceOn}
          onChange={(isOn) => change.mutate({ voiceOn: isOn })}
        />
        {voiceOn && (
          <View style={styles.volume}>
            <Row title="Cue volume">
              <Text color="inkSoft">{Math.round(cueVolume * 100)}%</Text>
            </Row>
            <Slider
              aria-label="Cue volume"
              minimumValue={0}
              maximumValue={100}
              step={5}
              tapToSeek
              value={Math.round(cueVolume * 100)}
              onSlidingComplete={(percent) => change.mutate({ cueVolume: percent / 100 })}
              minimumTrackTintColor={colors.accent}
              maximumTrackTintColor={colors.outline}
              thumbTintColor={colors.accent}
              style={styles.slider}
            />
            <Button
              variant="secondary"
              icon="volume-medium-outline"
              label="Play a sample cue"
              onPress={playSample}
            />
          </View>
        )}
      </RowGroup>
      <NoVoiceNotice />
    </>
  );
}

const styles = StyleSheet.create({
  volume: { paddingBottom: space.lg },
  slider: { height: size.touch, marginTop: -space.md, marginBottom: space.sm },
});

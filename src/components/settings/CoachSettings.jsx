import { StyleSheet, View } from 'react-native';
import Button from '@/components/common/Button';
import ErrorNotice from '@/components/common/ErrorNotice';
import RowGroup from '@/components/common/RowGroup';
import SwitchRow from '@/components/common/SwitchRow';
import NoVoiceNotice from '@/components/player/NoVoiceNotice';
import { space } from '@/constants/sizes';
import { useUser } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';
import { useChangeSettings } from '@/hooks/useSettings';
import CueVolumeSlider from './CueVolumeSlider';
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
            <CueVolumeSlider
              volume={cueVolume}
              onChange={(volume) => change.mutate({ cueVolume: volume })}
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
});

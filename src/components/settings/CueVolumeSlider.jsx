import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Row from '@/components/common/Row';
import Text from '@/components/common/Text';
import colors from '@/constants/colors';
import { size, space } from '@/constants/sizes';

/** `volume` is from 0 to 1. `onChange` is called when a drag ends, or on a screen reader's step. */
export default function CueVolumeSlider({ volume, onChange }) {
  const [dragPercent, setDragPercent] = useState(null);
  const savedPercent = Math.round(volume * 100);

  function commitPercent(percent) {
    setDragPercent(null);
    onChange(percent / 100);
  }

  return (
    <>
      <Row title="Cue volume">
        <Text color="inkSoft">{dragPercent ?? savedPercent}%</Text>
      </Row>
      <Slider
        // The native slider does not translate aria-label.
        accessibilityLabel="Cue volume"
        minimumValue={0}
        maximumValue={100}
        step={5}
        tapToSeek
        value={savedPercent}
        onSlidingStart={setDragPercent}
        // A screen reader changes the value without the start and complete events.
        onValueChange={dragPercent === null ? commitPercent : setDragPercent}
        onSlidingComplete={commitPercent}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </>
  );
}

const styles = StyleSheet.create({
  slider: { height: size.touch, marginTop: -space.md, marginBottom: space.sm },
});

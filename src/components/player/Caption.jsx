import { View } from 'react-native';
import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import { useUser } from '@/hooks/useAccount';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import common, { TONES } from '@/styles/common.styles';
import styles from '@/styles/player.styles';

const TONE_OF = { cue: 'adjust', good: 'aligned', rest: 'accent' };

export default function Caption({ caption: { kind, text } }) {
  const { voiceOn } = useUser();
  useAnnouncement(voiceOn ? null : text);
  const { color, ground } = TONES[TONE_OF[kind]];
  return (
    <View
      role="status"
      testID={`caption-${kind}`}
      style={[common.centred, styles.caption, { backgroundColor: ground }]}
    >
      {kind === 'good' && <Icon name="checkmark-circle" color={color} size={44} />}
      <Text variant="title" color={color} style={common.centredText}>
        {text}
      </Text>
    </View>
  );
}

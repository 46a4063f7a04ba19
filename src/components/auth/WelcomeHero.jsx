import { StyleSheet, View } from 'react-native';
import Mark from '@/components/common/Mark';
import Text from '@/components/common/Text';
import { space } from '@/constants/sizes';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import common from '@/styles/common.styles';

export default function WelcomeHero() {
  // Makes room, so that the keyboard leaves the form's button in sight.
  const isRoomy = !useIsKeyboardOpen();
  return (
    <View style={[common.centred, styles.hero]}>
      {isRoomy && <Mark height={128} />}
      <Text role="heading" variant="title">
        Plumbline
      </Text>
      <Text variant="label" color="accent">
        Your smart yoga coach
      </Text>
      {isRoomy && (
        <Text color="inkSoft" style={common.centredText}>
          Take a class, hear what to adjust, and watch your form improve.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.xl },
});

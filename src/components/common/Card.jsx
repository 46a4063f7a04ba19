import { Pressable, StyleSheet, View } from 'react-native';
import colors from '@/constants/colors';
import { radius, size, space } from '@/constants/sizes';
import common from '@/styles/common.styles';

export default function Card({ onPress, style, ...props }) {
  if (!onPress) return <View style={[styles.card, style]} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.card, pressed && common.pressed, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
});

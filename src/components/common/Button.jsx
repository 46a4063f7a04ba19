import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import colors from '@/constants/colors';
import { radius, size, space } from '@/constants/sizes';
import common from '@/styles/common.styles';
import Icon from './Icon';
import Text from './Text';

const VARIANTS = {
  primary: { color: 'onAccent', ground: colors.accent },
  secondary: { color: 'accent', ground: colors.accentTint },
  quiet: { color: 'accent' },
  danger: { color: 'danger', ground: colors.dangerTint },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  busy,
  disabled,
  style,
  ...props
}) {
  const { color, ground } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: ground },
        pressed && common.pressed,
        disabled && common.disabled,
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

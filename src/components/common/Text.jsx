import { Text as NativeText } from 'react-native';
import colors from '@/constants/colors';
import type from '@/constants/type';

// Large type is already readable, and would push everything else off the screen at full scale.
const maxScaleOf = (variant) => (type[variant].fontSize >= type.headline.fontSize ? 1.4 : 2);

/** `variant` names a type token and `color` a colour token. */
export default function Text({ variant = 'body', color = 'ink', style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxScaleOf(variant)}
      style={[type[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

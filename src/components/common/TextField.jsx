import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import colors from '@/constants/colors';
import { radius, size, space } from '@/constants/sizes';
import type from '@/constants/type';
import common from '@/styles/common.styles';
import FieldError from './FieldError';
import Text from './Text';

export default function TextField({ label, hint, error, onBlur, style, ...props }) {
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={common.tightStack}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.inkSoft}
        maxFontSizeMultiplier={2}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...props}
      />
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="small" color="inkSoft">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: size.hairline,
    borderColor: colors.outline,
    borderRadius: radius.control,
    outlineColor: colors.accent,
    fontSize: type.body.fontSize,
    color: colors.ink,
  },
  multiline: { minHeight: size.control * 1.5, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
});

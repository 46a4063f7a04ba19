import { Pressable, StyleSheet, View } from 'react-native';
import colors from '@/constants/colors';
import { radius, size, space } from '@/constants/sizes';
import common from '@/styles/common.styles';
import Text from './Text';

/** One choice among a few short ones: `options` are `{ value, label }`. */
export default function Chips({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={common.wrap}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              common.centred,
              styles.chip,
              isChosen && styles.chosen,
              pressed && common.pressed,
            ]}
          >
            <Text variant="badge" color={isChosen ? 'accent' : 'inkSoft'}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    borderRadius: radius.pill,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});

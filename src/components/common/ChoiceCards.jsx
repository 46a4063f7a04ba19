import { StyleSheet, View } from 'react-native';
import colors from '@/constants/colors';
import { radius, space } from '@/constants/sizes';
import common from '@/styles/common.styles';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';

/** One choice among a few that need explaining: `options` are `{ value, label, detail }`. */
export default function ChoiceCards({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <Text variant="label">{label}</Text>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Card
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[common.row, styles.card, isChosen && styles.chosen]}
          >
            <Icon
              name={isChosen ? 'radio-button-on' : 'radio-button-off'}
              color={isChosen ? 'accent' : 'outline'}
            />
            <View style={common.fill}>
              <Text variant="label">{option.label}</Text>
              <Text variant="small" color="inkSoft">
                {option.detail}
              </Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  card: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.control },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});

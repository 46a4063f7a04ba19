import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/sizes';
import { TONES } from '@/styles/common.styles';
import Icon from './Icon';
import Text from './Text';

export default function Badge({ label, icon, tone = 'accent' }) {
  const { color, ground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: ground }]}>
      {icon ? <Icon name={icon} color={color} size={14} /> : null}
      <Text variant="badge" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});

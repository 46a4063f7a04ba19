import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '@/constants/sizes';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import common, { TONES } from '@/styles/common.styles';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

/** A message within a page, with an optional `action`: `{ label, onPress }`. */
export default function Notice({
  tone = 'neutral',
  icon = 'information-circle-outline',
  message,
  action,
  ...props
}) {
  useAnnouncement(props.role ? message : null);
  const { color, ground } = TONES[tone];
  return (
    <View style={[common.row, styles.notice, { backgroundColor: ground }]} {...props}>
      <Icon name={icon} color={color} />
      <Text variant="small" color={color} style={styles.message}>
        {message}
      </Text>
      {action ? <Button variant="quiet" style={styles.action} {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: size.touch,
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  message: { flex: 1, paddingVertical: space.sm },
  action: { minWidth: size.touch, maxWidth: '40%', paddingHorizontal: space.xs },
});

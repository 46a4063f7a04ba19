import { StyleSheet, View } from 'react-native';
import colors from '@/constants/colors';
import { radius, space } from '@/constants/sizes';
import common from '@/styles/common.styles';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

/** Fills the place of content that is missing, and says what to do next. */
export default function EmptyState({ icon, title, message, action }) {
  return (
    <View style={[common.centred, styles.state]}>
      <View style={[common.centred, styles.disc]}>
        <Icon name={icon} color="accent" size={32} />
      </View>
      <Text variant="heading" style={common.centredText}>
        {title}
      </Text>
      <Text color="inkSoft" style={common.centredText}>
        {message}
      </Text>
      {action ? <Button variant="secondary" style={styles.action} {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, gap: space.sm, padding: space.xl },
  disc: {
    width: 72,
    height: 72,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  action: { alignSelf: 'stretch', marginTop: space.md },
});

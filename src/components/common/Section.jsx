import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/sizes';
import Text from './Text';

export default function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.md, paddingTop: space.sm } });

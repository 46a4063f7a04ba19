import { ActivityIndicator, StyleSheet, View } from 'react-native';
import colors from '@/constants/colors';
import { space } from '@/constants/sizes';
import common from '@/styles/common.styles';
import Text from './Text';

export default function Loading({ label }) {
  return (
    <View style={[common.centred, styles.box]}>
      <ActivityIndicator aria-label={label} color={colors.accent} />
      <Text color="inkSoft" style={common.centredText}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ box: { flexGrow: 1, gap: space.md, padding: space.xl } });

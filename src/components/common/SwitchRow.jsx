import { Pressable, StyleSheet, Switch, View } from 'react-native';
import colors from '@/constants/colors';
import Row from './Row';

/** The whole row is the control, since a switch alone is smaller than a thumb. */
export default function SwitchRow({ title, detail, value, onChange }) {
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Row title={title} detail={detail}>
        <View aria-hidden style={styles.picture}>
          <Switch
            value={value}
            trackColor={{ true: colors.accent, false: colors.outline }}
            thumbColor={colors.page}
            activeThumbColor={colors.page}
          />
        </View>
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });

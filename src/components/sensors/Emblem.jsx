import { ActivityIndicator, View } from 'react-native';
import Icon from '@/components/common/Icon';
import colors from '@/constants/colors';
import common, { TONES } from '@/styles/common.styles';
import styles from '@/styles/sensors.styles';

/** A large round sign. Without an icon it shows that something is under way. */
export default function Emblem({ icon, tone }) {
  const { color, ground } = TONES[tone];
  return (
    <View aria-hidden style={[common.centred, styles.emblem, { backgroundColor: ground }]}>
      {icon ? (
        <Icon name={icon} color={color} size={48} />
      ) : (
        <ActivityIndicator size="large" color={colors[color]} />
      )}
    </View>
  );
}

import { View } from 'react-native';
import Text from './Text';

export default function Stat({ label, value, style }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={style}>
      <Text variant="headline">{value}</Text>
      <Text variant="small" color="inkSoft">
        {label}
      </Text>
    </View>
  );
}

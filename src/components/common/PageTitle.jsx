import { View } from 'react-native';
import common from '@/styles/common.styles';
import Text from './Text';

export default function PageTitle({ title, subtitle }) {
  return (
    <View style={common.tightStack}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {subtitle ? <Text color="inkSoft">{subtitle}</Text> : null}
    </View>
  );
}

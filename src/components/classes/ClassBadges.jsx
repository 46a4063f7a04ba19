import { View } from 'react-native';
import Badge from '@/components/common/Badge';
import common from '@/styles/common.styles';
import { capitalise, formatLength } from '@/utils/format';

export default function ClassBadges({ yogaClass, children }) {
  return (
    <View style={common.wrap}>
      <Badge label={capitalise(yogaClass.level)} />
      <Badge tone="neutral" icon="time-outline" label={formatLength(yogaClass.durationSec)} />
      {children}
    </View>
  );
}

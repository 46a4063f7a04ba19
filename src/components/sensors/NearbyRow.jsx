import { View } from 'react-native';
import Badge from '@/components/common/Badge';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import { size } from '@/constants/sizes';
import common from '@/styles/common.styles';
import styles from '@/styles/sensors.styles';
import BatteryBadge from './BatteryBadge';
import LinkBadge from './LinkBadge';
import { slotTitle } from './sensorWords';

const SIGNALS = [
  { leastDbm: -67, label: 'Strong signal', tone: 'neutral' },
  { leastDbm: -82, label: 'Fair signal', tone: 'neutral' },
  { leastDbm: -Infinity, label: 'Weak signal', tone: 'adjust' },
];

export default function NearbyRow({ sensor, isMoving, onPress }) {
  const { id, nickname, bodySlot, rssi, battery, link } = sensor;
  const signal = rssi === null ? null : SIGNALS.find(({ leastDbm }) => rssi >= leastDbm);
  return (
    <Card onPress={onPress} style={[styles.sensorCard, isMoving && styles.moving]}>
      <View style={common.row}>
        <View style={common.fill}>
          <Text variant="label">{nickname}</Text>
          <Text variant="small" color="inkSoft" numberOfLines={1} ellipsizeMode="middle">
            ID {id}
          </Text>
        </View>
        {bodySlot ? (
          <Badge tone="aligned" icon="checkmark-outline" label={slotTitle(bodySlot)} />
        ) : (
          <Badge label={isMoving ? 'Moving' : 'Choose place'} />
        )}
        <Icon name="chevron-forward" color="outline" size={size.smallIcon} />
      </View>
      <View style={common.wrap}>
        {signal ? <Badge icon="cellular-outline" label={signal.label} tone={signal.tone} /> : null}
        {link === 'live' ? <BatteryBadge percent={battery} /> : <LinkBadge link={link} />}
      </View>
    </Card>
  );
}

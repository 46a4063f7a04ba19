import { useState } from 'react';
import { View } from 'react-native';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import IconButton from '@/components/common/IconButton';
import Text from '@/components/common/Text';
import { useAccount } from '@/hooks/useAccount';
import common from '@/styles/common.styles';
import styles from '@/styles/sensors.styles';
import BatteryBadge from './BatteryBadge';
import ForgetSheet from './ForgetSheet';
import LinkBadge from './LinkBadge';
import RenameSheet from './RenameSheet';
import SlotFigure from './SlotFigure';
import SlotSheet from './SlotSheet';
import { describeCalibration, slotTitle } from './sensorWords';

export default function SensorCard({ sensor }) {
  const { kit } = useAccount();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const { nickname, bodySlot, link, lastBattery, calibratedAt } = sensor;
  return (
    <Card role="group" aria-label={`${slotTitle(bodySlot)} sensor`} style={styles.pairedCard}>
      <View style={common.row}>
        <View style={[common.fill, styles.sensorCard]}>
          <View>
            <Text variant="heading">{slotTitle(bodySlot)}</Text>
            <Text variant="small" color="inkSoft">
              {nickname}
            </Text>
            <Text variant="small" color="inkSoft">
              {describeCalibration(calibratedAt)}
            </Text>
          </View>
          <View style={common.wrap}>
            <LinkBadge link={link} />
            <BatteryBadge percent={lastBattery} />
          </View>
        </View>
        <SlotFigure slot={bodySlot} style={styles.cardFigure} />
      </View>
      <View style={[common.divided, styles.cardActions]}>
        <Button
          variant="quiet"
          icon="pencil-outline"
          label="Rename"
          onPress={() => setSheet('rename')}
        />
        <Button
          variant="quiet"
          icon="body-outline"
          label="Reassign"
          onPress={() => setSheet('slot')}
        />
        <IconButton
          icon="trash-outline"
          label="Forget"
          color="danger"
          onPress={() => setSheet('forget')}
        />
      </View>
      {sheet === 'rename' && <RenameSheet sensor={sensor} onClose={close} />}
      {sheet === 'slot' && <SlotSheet sensor={sensor} assign={kit.assign} onClose={close} />}
      {sheet === 'forget' && <ForgetSheet sensor={sensor} onClose={close} />}
    </Card>
  );
}

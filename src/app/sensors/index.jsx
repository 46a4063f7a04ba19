import { router } from 'expo-router';
import { View } from 'react-native';
import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import Page from '@/components/common/Page';
import PhoneFullNotice from '@/components/sensors/PhoneFullNotice';
import RadioNotice from '@/components/sensors/RadioNotice';
import SensorCard from '@/components/sensors/SensorCard';
import { useConnectedKit } from '@/hooks/sensors/useKit';
import common from '@/styles/common.styles';

const pair = () => router.push('/sensors/pair');
const calibrate = () => router.push('/sensors/pair?step=calibrate');

export default function SensorsScreen() {
  const { radio, sensors } = useConnectedKit();

  if (sensors.length === 0) {
    return (
      <Page hasBack title="Sensors" footer={<Button label="Pair sensors" onPress={pair} />}>
        <EmptyState
          icon="bluetooth-outline"
          title="No sensors paired"
          message="With one or two small sensors, Plumbline corrects your form and scores each pose. It works with WitMotion and Movella DOT."
        />
      </Page>
    );
  }

  const footer = (
    <View style={common.row}>
      <Button variant="secondary" label="Pair more" style={common.fill} onPress={pair} />
      <Button label="Calibrate" style={common.fill} onPress={calibrate} />
    </View>
  );
  return (
    <Page
      hasBack
      title="Sensors"
      subtitle="They connect by themselves for each class."
      footer={footer}
    >
      <RadioNotice radio={radio} />
      <PhoneFullNotice sensors={sensors} />
      {sensors.map((sensor) => (
        <SensorCard key={sensor.id} sensor={sensor} />
      ))}
    </Page>
  );
}

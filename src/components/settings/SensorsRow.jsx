import { router } from 'expo-router';
import Row from '@/components/common/Row';
import { usePairedSlots } from '@/hooks/usePairedSlots';

export default function SensorsRow() {
  const count = usePairedSlots().length;
  return (
    <Row
      icon="bluetooth-outline"
      title="Sensors"
      detail={`${count || 'None'} paired`}
      onPress={() => router.push('/sensors')}
    />
  );
}

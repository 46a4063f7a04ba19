import { useKeepAwake } from 'expo-keep-awake';
import Page from '@/components/common/Page';
import WarmUpPanel from '@/components/sensors/WarmUpPanel';
import { goBack } from '@/hooks/navigation';
import { useCalibration } from '@/hooks/sensors/useCalibration';

export default function Calibrate() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const warmUp = useCalibration();
  return (
    <Page hasBack scrolls={false}>
      {warmUp ? <WarmUpPanel warmUp={warmUp} onDone={goBack} /> : null}
    </Page>
  );
}

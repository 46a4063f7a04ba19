import Page from '@/components/common/Page';
import { goBack } from '@/hooks/navigation';
import { useCalibration } from '@/hooks/sensors/useCalibration';
import WarmUpPanel from './WarmUpPanel';

export default function CalibrationPage() {
  const warmUp = useCalibration();
  return (
    <Page hasBack scrolls={false}>
      {warmUp ? <WarmUpPanel warmUp={warmUp} onDone={goBack} /> : null}
    </Page>
  );
}

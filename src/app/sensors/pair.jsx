import { useKeepAwake } from 'expo-keep-awake';
import { useLocalSearchParams } from 'expo-router';
import Page from '@/components/common/Page';
import CalibrationPage from '@/components/sensors/CalibrationPage';
import PairingPage from '@/components/sensors/PairingPage';
import { usePairing } from '@/hooks/sensors/usePairing';

function Pairing() {
  const pairing = usePairing();
  return pairing ? <PairingPage pairing={pairing} /> : <Page hasBack title="Pair sensors" />;
}

export default function PairScreen() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return useLocalSearchParams().step === 'calibrate' ? <CalibrationPage /> : <Pairing />;
}

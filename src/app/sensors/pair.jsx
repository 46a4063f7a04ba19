import { useKeepAwake } from 'expo-keep-awake';
import Page from '@/components/common/Page';
import PairingPage from '@/components/sensors/PairingPage';
import { usePairing } from '@/hooks/sensors/usePairing';

export default function PairSensors() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const pairing = usePairing();
  return pairing ? <PairingPage pairing={pairing} /> : <Page hasBack title="Pair sensors" />;
}

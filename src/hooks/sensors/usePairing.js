import { useCallback } from 'react';
import { startPairing } from '@/services/sensors/pairing';
import { useAccount } from '../useAccount';
import { useServices } from '../useServices';
import { useWhileFocused } from './useWhileFocused';

export function usePairing() {
  const { kit } = useAccount();
  const { voice, haptics } = useServices();
  return useWhileFocused(
    useCallback(() => startPairing({ kit, voice, haptics }), [kit, voice, haptics]),
  );
}

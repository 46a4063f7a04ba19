import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from './useAccount';

export const usePairedSlots = () =>
  useStore(
    useAccount().kit.store,
    useShallow(({ sensors }) => sensors.map(({ bodySlot }) => bodySlot)),
  );

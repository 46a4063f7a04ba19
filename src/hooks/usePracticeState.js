import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

/** Part of a practice's state. Each piece of the player redraws only when its own part changes. */
export const usePracticeState = (practice, select) => useStore(practice.store, useShallow(select));

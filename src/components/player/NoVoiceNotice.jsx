import { useStore } from 'zustand';
import Notice from '@/components/common/Notice';
import { useServices } from '@/hooks/useServices';

export default function NoVoiceNotice() {
  const isAvailable = useStore(useServices().voice.store, (state) => state.isAvailable);
  if (isAvailable) return null;
  return (
    <Notice
      role="status"
      icon="volume-mute-outline"
      message="No voice on this device: follow the captions, or restart the app."
    />
  );
}

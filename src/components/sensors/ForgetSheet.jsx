import { useMutation } from '@tanstack/react-query';
import ConfirmSheet from '@/components/common/ConfirmSheet';
import { useAccount } from '@/hooks/useAccount';
import { SLOT_NAMES } from '@/schema/slots';

export default function ForgetSheet({ sensor, onClose }) {
  const { kit } = useAccount();
  const forgetting = useMutation({ mutationFn: () => kit.forget(sensor.id), onSuccess: onClose });
  return (
    <ConfirmSheet
      title="Forget this sensor?"
      message={`Classes will stop using ${sensor.nickname} to check your ${SLOT_NAMES[sensor.bodySlot]}. You can pair it again at any time.`}
      confirmLabel="Forget sensor"
      busy={forgetting.isPending}
      error={forgetting.error}
      onConfirm={forgetting.mutate}
      onCancel={onClose}
    />
  );
}

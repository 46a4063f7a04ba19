import Notice from '@/components/common/Notice';

export default function PhoneFullNotice({ sensors }) {
  if (!sensors.some(({ cause }) => cause === 'phoneFull')) return null;
  return (
    <Notice
      tone="adjust"
      icon="bluetooth-outline"
      message="This phone seems to have no Bluetooth connection to spare. Disconnecting a watch or headphones may make room."
    />
  );
}

import { useState } from 'react';
import Row from '@/components/common/Row';
import { useUser } from '@/hooks/useAccount';
import ProfileSheet from './ProfileSheet';

export default function ProfileRow() {
  const { displayName, email } = useUser();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row icon="person-outline" title={displayName} detail={email} onPress={() => setOpen(true)} />
      {isOpen && <ProfileSheet onClose={() => setOpen(false)} />}
    </>
  );
}

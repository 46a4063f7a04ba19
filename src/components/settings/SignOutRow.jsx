import { useState } from 'react';
import Row from '@/components/common/Row';
import SignOutSheet from './SignOutSheet';

export default function SignOutRow() {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row icon="log-out-outline" title="Sign out" onPress={() => setOpen(true)} />
      {isOpen && <SignOutSheet onClose={() => setOpen(false)} />}
    </>
  );
}

import { useState } from 'react';
import ConfirmSheet from '@/components/common/ConfirmSheet';
import Notice from '@/components/common/Notice';
import Row from '@/components/common/Row';
import { useDeleteAccount } from '@/hooks/useSignOut';

export default function DeleteAccountRow() {
  const [isOpen, setOpen] = useState(false);
  const deletion = useDeleteAccount();
  return (
    <>
      <Row
        icon="trash-outline"
        color="danger"
        title="Delete account"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ConfirmSheet
          title="Delete your account?"
          message="Your profile, practices and classes are erased at once, from our server and from this phone. This can’t be undone."
          confirmLabel="Delete everything"
          cancelLabel="Keep my account"
          busy={deletion.isPending}
          error={deletion.error}
          onConfirm={deletion.mutate}
          onCancel={() => setOpen(false)}
        >
          <Notice
            tone="adjust"
            icon="card-outline"
            message="This doesn’t cancel a subscription. If you have one, cancel it in the App Store or Google Play, or it will keep renewing."
          />
        </ConfirmSheet>
      )}
    </>
  );
}

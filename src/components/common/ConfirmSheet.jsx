import Button from './Button';
import ErrorNotice from './ErrorNotice';
import Sheet from './Sheet';
import Text from './Text';

/** Asks before something that cannot be undone. */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  busy,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text color="inkSoft">{message}</Text>
      {children}
      <ErrorNotice error={error} />
      <Button variant="danger" label={confirmLabel} busy={busy} onPress={() => onConfirm()} />
      <Button variant="quiet" label={cancelLabel} disabled={busy} onPress={onCancel} />
    </Sheet>
  );
}

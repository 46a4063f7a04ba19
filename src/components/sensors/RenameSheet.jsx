import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import Button from '@/components/common/Button';
import ErrorNotice from '@/components/common/ErrorNotice';
import FormField from '@/components/common/FormField';
import Notice from '@/components/common/Notice';
import Sheet from '@/components/common/Sheet';
import { useAccount } from '@/hooks/useAccount';
import { sensorNameSchema } from '@/schema/sensor';

export default function RenameSheet({ sensor, onClose }) {
  const { kit } = useAccount();
  const [isLeaving, setLeaving] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(sensorNameSchema),
    defaultValues: { nickname: sensor.nickname },
  });
  const saving = useMutation({
    mutationFn: ({ nickname }) => kit.rename(sensor.id, nickname),
    onSuccess: onClose,
  });
  const save = handleSubmit((values) => saving.mutate(values));
  return (
    <Sheet title="Rename sensor" onClose={isDirty ? () => setLeaving(true) : onClose}>
      <FormField
        control={control}
        name="nickname"
        label="Sensor name"
        hint="A sticker or a coloured strap makes it easy to recognise."
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={save}
      />
      {isLeaving && (
        <Notice
          role="alert"
          tone="adjust"
          message="Leave without saving this name?"
          action={{ label: 'Discard', onPress: onClose }}
        />
      )}
      <ErrorNotice error={saving.error} />
      <Button label="Save" busy={saving.isPending} onPress={save} />
    </Sheet>
  );
}

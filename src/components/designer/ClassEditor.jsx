import { router } from 'expo-router';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { LEVEL_OPTIONS } from '@/components/classes/levelOptions';
import Button from '@/components/common/Button';
import Chips from '@/components/common/Chips';
import DeleteButton from '@/components/common/DeleteButton';
import ErrorNotice from '@/components/common/ErrorNotice';
import FormField from '@/components/common/FormField';
import Page from '@/components/common/Page';
import Text from '@/components/common/Text';
import { useClassDrafts, useClassEditor } from '@/hooks/useDesigner';
import common from '@/styles/common.styles';
import StepList from './StepList';

export default function ClassEditor({ id, saved, posesById }) {
  const { control, handleSubmit, save, deletion, draftError } = useClassEditor(id, saved);
  const { value: level, onChange: setLevel } = useController({ control, name: 'level' }).field;
  const hasDraft = id in useClassDrafts();

  const submit = handleSubmit((draft) =>
    save.mutate(draft, {
      onSuccess: () => router.replace(`/class/${id}`),
      onError: ({ code }) => code === 'classLimit' && router.navigate('/paywall'),
    }),
  );

  return (
    <Page
      hasBack
      title={saved ? 'Edit class' : 'New class'}
      subtitle="Your draft stays on this phone until you save."
      footer={
        <>
          <ErrorNotice error={save.error ?? draftError} />
          <Button label="Save and preview" busy={save.isPending} onPress={submit} />
        </>
      }
    >
      <FormField control={control} name="title" label="Title" enterKeyHint="done" />
      <View style={common.tightStack}>
        <Text variant="label">Level</Text>
        <Chips label="Level" options={LEVEL_OPTIONS} value={level} onChange={setLevel} />
      </View>
      <StepList control={control} posesById={posesById} />
      {saved ? (
        <DeleteButton
          label="Delete class"
          question="Delete this class?"
          message="Your past practices of it stay on your timeline."
          deletion={deletion}
        />
      ) : (
        (hasDraft || !deletion.isIdle) && (
          <DeleteButton
            label="Delete draft"
            question="Delete this draft?"
            message="It was never saved, so it can’t be brought back."
            deletion={deletion}
          />
        )
      )}
    </Page>
  );
}

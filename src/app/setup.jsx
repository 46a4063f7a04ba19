import { router } from 'expo-router';
import { useState } from 'react';
import Button from '@/components/common/Button';
import ErrorNotice from '@/components/common/ErrorNotice';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import FeedbackLevelPicker from '@/components/settings/FeedbackLevelPicker';
import ProfileFields from '@/components/settings/ProfileFields';
import { useUser } from '@/hooks/useAccount';
import { useChangeSettings, useProfileForm } from '@/hooks/useSettings';

export default function SetupScreen() {
  const { control, handleSubmit } = useProfileForm();
  const [feedbackLevel, setFeedbackLevel] = useState(useUser().feedbackLevel);
  const change = useChangeSettings();

  const finish = (wantsSensors) =>
    handleSubmit((profile) =>
      change.mutate(
        { ...profile, feedbackLevel },
        {
          onSuccess() {
            router.replace('/');
            if (wantsSensors) router.push('/sensors/pair');
          },
        },
      ),
    );

  return (
    <Page
      title="Set up your coach"
      subtitle="Move within comfort, and stop if anything hurts."
      footer={
        <>
          <ErrorNotice error={change.error} />
          <Button label="Pair sensors" icon="bluetooth" onPress={finish(true)} />
          <Button variant="quiet" label="Skip" onPress={finish(false)} />
        </>
      }
    >
      <ProfileFields control={control} autoFocus />
      <FeedbackLevelPicker value={feedbackLevel} onChange={setFeedbackLevel} />
      <Notice
        icon="heart-outline"
        message="If you are pregnant, injured or unwell, ask a doctor before you practise."
      />
    </Page>
  );
}

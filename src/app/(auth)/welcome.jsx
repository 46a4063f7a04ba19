import { router } from 'expo-router';
import EmailForm from '@/components/auth/EmailForm';
import SocialButtons from '@/components/auth/SocialButtons';
import WelcomeHero from '@/components/auth/WelcomeHero';
import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import Page from '@/components/common/Page';
import { useSignOutNotice } from '@/hooks/useSignIn';

const NOTICES = {
  expired:
    'Your sign-in has expired. Sign in again: the practices on this phone are waiting for you.',
  deleted: 'Your account and everything in it have been deleted.',
};

export default function WelcomeScreen() {
  const notice = useSignOutNotice();
  return (
    <Page>
      <WelcomeHero />
      {notice ? <Notice role="status" tone="accent" message={NOTICES[notice]} /> : null}
      <EmailForm />
      <SocialButtons />
      <Button
        variant="quiet"
        icon="shield-checkmark-outline"
        label="Your data"
        onPress={() => router.push('/your-data')}
      />
    </Page>
  );
}

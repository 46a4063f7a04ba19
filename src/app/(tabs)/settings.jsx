import { router } from 'expo-router';
import Page from '@/components/common/Page';
import Row from '@/components/common/Row';
import RowGroup from '@/components/common/RowGroup';
import Section from '@/components/common/Section';
import CoachSettings from '@/components/settings/CoachSettings';
import DeleteAccountRow from '@/components/settings/DeleteAccountRow';
import ExportRow from '@/components/settings/ExportRow';
import ProfileRow from '@/components/settings/ProfileRow';
import SensorsRow from '@/components/settings/SensorsRow';
import SignOutRow from '@/components/settings/SignOutRow';
import SubscriptionRow from '@/components/settings/SubscriptionRow';

export default function SettingsScreen() {
  return (
    <Page inTabs title="Settings" subtitle="Make the coach your own.">
      <RowGroup>
        <ProfileRow />
        <SensorsRow />
        <SubscriptionRow />
      </RowGroup>
      <Section title="Coaching">
        <CoachSettings />
      </Section>
      <Section title="Account">
        <RowGroup>
          <ExportRow />
          <Row
            icon="shield-checkmark-outline"
            title="Your data"
            onPress={() => router.push('/your-data')}
          />
          <SignOutRow />
          <DeleteAccountRow />
        </RowGroup>
      </Section>
    </Page>
  );
}

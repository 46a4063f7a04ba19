import Page from '@/components/common/Page';
import Section from '@/components/common/Section';
import Text from '@/components/common/Text';

const TOPICS = {
  'What we keep':
    'Your e-mail address, name, height if you give it, and settings. Your saved practices, with their scores, cues and average angles. The classes you design, and whether you subscribe.',
  'Where it is kept':
    'On this phone, and on Plumbline’s server so that you can use another phone. It travels encrypted, and stays out of your phone’s backups. Sensor pairings and class drafts stay on this phone.',
  'What we never keep':
    'The movement that your sensors report is used as you practise, then forgotten. It is never stored or sent. There are no adverts, analytics or trackers, and we never see your card.',
  'Take a copy':
    'Choose Export data in Settings for a file of your practices. Session totals are free for everyone, even offline.',
  'Erase it':
    'Delete a practice from its page on your timeline. Delete account, in Settings, erases everything at once from the server and this phone. Signing out clears this phone only.',
};

export default function YourDataScreen() {
  return (
    <Page hasBack title="Your data" subtitle="It is yours, and it is used only to coach you.">
      {Object.entries(TOPICS).map(([title, words]) => (
        <Section key={title} title={title}>
          <Text color="inkSoft">{words}</Text>
        </Section>
      ))}
    </Page>
  );
}

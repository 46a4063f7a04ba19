import Notice from '@/components/common/Notice';
import { useSystemSettings } from '@/hooks/sensors/useSystemSettings';
import { RADIO_PROBLEMS } from './radioProblems';

/** A radio problem in brief, on a page that is still of use without Bluetooth. */
export default function RadioNotice({ radio }) {
  const { open, failed } = useSystemSettings(radio);
  if (!(radio in RADIO_PROBLEMS)) return null;
  const { icon, title, message } = RADIO_PROBLEMS[radio];
  const action = open && !failed && { label: 'Open settings', onPress: open };
  return (
    <Notice
      role="alert"
      tone="adjust"
      icon={icon}
      message={action ? `${title}.` : `${title}. ${message}`}
      action={action}
    />
  );
}

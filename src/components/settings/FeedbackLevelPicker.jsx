import ChoiceCards from '@/components/common/ChoiceCards';
import { FEEDBACK_LEVELS } from '@/schema/user';
import { capitalise } from '@/utils/format';

const DETAILS = {
  relaxed: 'More leeway, and fewer cues.',
  standard: 'A cue when your form clearly drifts.',
  attentive: 'Notices small things, and speaks sooner.',
};

const OPTIONS = FEEDBACK_LEVELS.map((value) => ({
  value,
  label: capitalise(value),
  detail: DETAILS[value],
}));

export default function FeedbackLevelPicker(props) {
  return <ChoiceCards label="Feedback level" options={OPTIONS} {...props} />;
}

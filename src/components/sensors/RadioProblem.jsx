import Button from '@/components/common/Button';
import Notice from '@/components/common/Notice';
import { useSystemSettings } from '@/hooks/sensors/useSystemSettings';
import { useAccount } from '@/hooks/useAccount';
import Emblem from './Emblem';
import BigMessage from './BigMessage';
import { RADIO_PROBLEMS } from './radioProblems';

/** Fills a flex box with why Bluetooth can't be used, and the ways on. */
export default function RadioProblem({ problem, onWithoutSensors }) {
  const { kit } = useAccount();
  const settings = useSystemSettings(problem);
  const { icon, title, message } = RADIO_PROBLEMS[problem];
  return (
    <BigMessage
      picture={<Emblem icon={icon} tone="adjust" />}
      title={title}
      message={message}
      actions={
        <>
          {settings.open ? <Button label="Open settings" onPress={settings.open} /> : null}
          <Button
            variant={settings.open ? 'secondary' : 'primary'}
            label="Practise without sensors"
            onPress={onWithoutSensors}
          />
          {problem === 'denied' && <Button variant="quiet" label="Try again" onPress={kit.retry} />}
        </>
      }
    >
      {settings.failed && (
        <Notice role="alert" message="Settings didn’t open. Open them from your home screen." />
      )}
    </BigMessage>
  );
}

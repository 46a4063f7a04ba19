import { useStore } from 'zustand';
import { useKit } from '@/hooks/sensors/useKit';
import CalibratedStage from './CalibratedStage';
import ConnectingStage from './ConnectingStage';
import RadioProblem from './RadioProblem';
import StandingStage from './StandingStage';
import { RADIO_PROBLEMS } from './radioProblems';

/** Fills a flex box with a warm-up, from connecting to calibrated. `onDone` adds a last button. */
export default function WarmUpPanel({ warmUp, onDone }) {
  const { phase, slots, offering, progress, failure } = useStore(warmUp.store);
  const kit = useKit();
  const sensors = kit.sensors.filter(({ bodySlot }) => slots.includes(bodySlot));

  if (phase === 'done') return <CalibratedStage sensors={sensors} onDone={onDone} />;
  if (kit.radio in RADIO_PROBLEMS) {
    return <RadioProblem problem={kit.radio} onWithoutSensors={warmUp.goOnWithoutSensors} />;
  }
  if (phase === 'connecting') {
    return (
      <ConnectingStage warmUp={warmUp} sensors={sensors} offering={offering} failure={failure} />
    );
  }
  return <StandingStage warmUp={warmUp} phase={phase} progress={progress} failure={failure} />;
}

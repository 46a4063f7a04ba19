import { useStore } from 'zustand';
import { SLOTS, SLOT_NAMES } from '@/schema/slots';

const KIT_SIZES = [0, 1, 2, 4, 6, 10];
const RADIO_STATES = {
  PoweredOn: 'On',
  PoweredOff: 'Off',
  Unauthorized: 'Denied',
  Unsupported: 'Unsupported',
};
const BATTERY_PERCENT = { low: 10, usual: 90 };

export default function SensorControls({ studio }) {
  const { wornCount, switchedOff, playback } = useStore(studio.store);
  const worn = playback ? SLOTS.filter(playback.has) : SLOTS.slice(0, wornCount);

  const setDropout = (slot, isOff) =>
    studio.store.setState({
      switchedOff: isOff ? [...switchedOff, slot] : switchedOff.filter((other) => other !== slot),
    });

  return (
    <fieldset>
      <legend>Simulated sensors</legend>
      <label className="line">
        <span>Bluetooth</span>
        <select onChange={({ target }) => studio.radio.setState(target.value)}>
          {Object.entries(RADIO_STATES).map(([state, label]) => (
            <option key={state} value={state}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label className="line">
        <span>Sensors worn</span>
        <select
          value={wornCount}
          onChange={({ target }) => studio.store.setState({ wornCount: Number(target.value) })}
        >
          {KIT_SIZES.map((count) => (
            <option key={count}>{count}</option>
          ))}
        </select>
      </label>
      {worn.map((slot) => (
        <div
          key={slot}
          role="group"
          aria-label={`Worn on the ${SLOT_NAMES[slot]}`}
          className="line"
        >
          <span>{SLOT_NAMES[slot]}</span>
          <button onClick={() => studio.sensorOn(slot).wiggle()}>Wiggle</button>
          <label>
            <input
              type="checkbox"
              checked={switchedOff.includes(slot)}
              onChange={({ target }) => setDropout(slot, target.checked)}
            />
            Dropout
          </label>
          <label>
            <input
              type="checkbox"
              onChange={({ target }) =>
                studio.sensorOn(slot).setBattery(BATTERY_PERCENT[target.checked ? 'low' : 'usual'])
              }
            />
            Low battery
          </label>
        </div>
      ))}
    </fieldset>
  );
}

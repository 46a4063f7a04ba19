import { compose, fromWxyz, isUnitQuaternion } from '../rotation.js';
import { mountFromStanding } from './mounting.js';

const SILENT_MS = 1000;

export function createBodyTracker(standing, nowMs) {
  const sensors = new Map(
    Object.entries(standing).map(([slot, wxyz]) => [
      slot,
      { ...mountFromStanding(slot, fromWxyz(wxyz)), wxyz, tMs: nowMs, headingKnown: true },
    ]),
  );
  return {
    addSample(slot, tMs, wxyz) {
      if (sensors.has(slot)) Object.assign(sensors.get(slot), { tMs, wxyz });
    },
    restart(slot) {
      if (sensors.has(slot)) sensors.get(slot).headingKnown = false;
    },
    bodyAt(atMs) {
      const body = {};
      for (const [slot, sensor] of sensors) {
        if (atMs - sensor.tMs >= SILENT_MS || !isUnitQuaternion(sensor.wxyz)) continue;
        body[slot] = {
          segmentToWorld: compose(
            sensor.ownWorldToWorld,
            fromWxyz(sensor.wxyz),
            sensor.segmentToSensor,
          ),
          headingKnown: sensor.headingKnown,
        };
      }
      return body;
    },
    slotsToCheck: () => [],
  };
}

import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { countCorrections } from '../../coach/review.js';
import { NAMES } from '../storage/names.js';
import { suffixesAfter } from '../storage/records.js';
import { poseMarksOf } from './poseChanges.js';

// Damage shows as broken JSON. Checking every field as well would take most of a start's time.
const isEntry = (entry) => typeof entry?.id === 'string';
const monthSchema = z.custom((entries) => Array.isArray(entries) && entries.every(isEntry));

function entryOf({ state, session }) {
  const { given, corrected } = countCorrections(session.poses);
  return {
    id: session.id,
    classId: session.classId,
    classTitle: session.classTitle,
    // In UTC, so that text order is time order.
    startedAt: new Date(session.startedAt).toISOString(),
    durationSec: session.durationSec,
    overallScore: session.overallScore,
    sensorsUsed: session.sensorsUsed,
    feedbackLevel: session.feedbackLevel,
    poseCount: session.poses.length,
    cuesGiven: given,
    cuesCorrected: corrected,
    poseMarks: poseMarksOf(session),
    synced: state === 'synced',
    rejected: state === 'rejected',
  };
}

const monthOf = (entry) => entry.startedAt.slice(0, 'yyyy-mm'.length);
const newestFirst = (a, b) => (a.startedAt + a.id < b.startedAt + b.id ? 1 : -1);

/**
 * A summary of each session, stored a month to a key so that a save rewrites little and no value
 * nears Android's limit. It is only ever a copy: the session records rebuild whatever it lacks.
 */
export async function openSessionIndex(storage, names) {
  const months = new Map();
  const entries = new Map();
  await Promise.all(
    suffixesAfter(NAMES.indexMonth(), names).map(async (month) => {
      const stored = await storage.read(NAMES.indexMonth(month), monthSchema).catch(() => null);
      months.set(month, stored ?? []);
      stored?.forEach((entry) => entries.set(entry.id, entry));
    }),
  );

  const inMonth = (month) => months.get(month) ?? [];
  const list = () => [].concat(...[...months.keys()].sort().reverse().map(inMonth));
  const store = createStore(() => ({ index: list() }));

  const saveMonth = (month) =>
    inMonth(month).length > 0
      ? storage.write(NAMES.indexMonth(month), inMonth(month))
      : storage.remove(NAMES.indexMonth(month));

  async function replace(oldIds, newEntries) {
    const oldEntries = new Set(oldIds.flatMap((id) => entries.get(id) ?? []));
    const touched = [...new Set([...oldEntries, ...newEntries].map(monthOf))];
    if (touched.length === 0) return;

    const isKept = (entry) => !oldEntries.has(entry);
    touched.forEach((month) => months.set(month, inMonth(month).filter(isKept)));
    oldIds.forEach((id) => entries.delete(id));
    for (const entry of newEntries) {
      entries.set(entry.id, entry);
      inMonth(monthOf(entry)).push(entry);
    }
    touched.forEach((month) => inMonth(month).sort(newestFirst));
    store.setState({ index: list() });
    await Promise.allSettled(touched.map(saveMonth));
  }

  const idOf = (record) => record.session.id;
  return {
    store,
    entry: (id) => entries.get(id),
    ids: () => [...entries.keys()],
    put: (records) => replace(records.map(idOf), records.map(entryOf)),
    drop: (ids) => replace(ids, []),
  };
}

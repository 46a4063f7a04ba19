import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { sessionScore } from '../../coach/scoring.js';
import { sessionSchema } from '../../schema/session.js';
import { startPractice } from './practice.js';
import { NAMES } from '../storage/names.js';

const unsavedSchema = z.object({ session: sessionSchema, wasInterrupted: z.boolean() });

/**
 * An account's practice under way (`active`), and the one that awaits Save or Discard (`unsaved`).
 * Each finished pose is written to the phone, so a killed app offers it at the next launch.
 */
export async function openPractices({ storage, sessions, newId, ...equipment }) {
  const store = createStore(() => ({ active: null, unsaved: null, isUnprotected: false }));
  store.setState({ unsaved: await storage.read(NAMES.unsavedPractice, unsavedSchema) });

  const protect = (unsaved) =>
    storage.write(NAMES.unsavedPractice, unsaved).then(
      () => store.setState({ isUnprotected: false }),
      () => store.setState({ isUnprotected: true }),
    );

  async function discard() {
    await storage.remove(NAMES.unsavedPractice);
    store.setState({ unsaved: null });
  }

  return {
    store,
    discard,

    start({ yogaClass, posesById, settings }) {
      const heading = {
        id: newId(),
        classId: yogaClass.id,
        classTitle: yogaClass.title,
        startedAt: new Date().toISOString(),
        feedbackLevel: settings.feedbackLevel,
      };

      function keep(practised, wasInterrupted) {
        if (!practised.poses.some(({ holdSec }) => holdSec > 0)) return null;
        const session = { ...heading, ...practised, overallScore: sessionScore(practised.poses) };
        protect({ session, wasInterrupted });
        return { session, wasInterrupted };
      }

      const active = startPractice({
        ...equipment,
        yogaClass,
        posesById,
        settings,
        onProgress: (practised) => keep(practised, true),
        onEnd: (practised) => store.setState({ active: null, unsaved: keep(practised, false) }),
      });
      store.setState({ active });
      return active;
    },

    async save() {
      await sessions.save(store.getState().unsaved.session);
      await discard();
    },

    close: () => store.getState().active?.end(),
  };
}

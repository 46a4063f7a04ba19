import { sampleSession } from '../../support/sampleSessions.js';

/** Saves `count` sessions dated today, with the IDs day-1, day-2 and so on. */
export async function saveSessions(user, count, overrides) {
  for (let day = 1; day <= count; day++) {
    const session = sampleSession(day, { startedAt: new Date().toISOString(), ...overrides });
    await user.callService('sessions', 'save', session);
  }
}

import assert from 'node:assert/strict';

export const assertRefused = (reply, status, code, message) =>
  assert.deepEqual([reply.status, reply.body.error?.code], [status, code], message);

/** Starts `count` calls at once, and gives their replies. */
export const inParallel = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

/** How many replies had each status: `{ 200: 3, 403: 7 }`. */
export function tally(replies) {
  const counts = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

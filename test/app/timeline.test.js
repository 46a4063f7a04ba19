import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { chartPoints, sessionsInRange } from '../../src/utils/timeline.js';

process.env.TZ = 'Pacific/Auckland';

const session = (startedAt, overallScore = 80) => ({ startedAt, overallScore });

test('a week starts at local midnight six days ago, across a change of the clocks', () => {
  const [inside, outside] = [
    session('2026-09-24T00:00:00+12:00'),
    session('2026-09-23T23:59:00+12:00'),
  ];
  assert.deepEqual(
    sessionsInRange([inside, outside], 'week', new Date('2026-09-30T08:00:00+13:00')),
    [inside],
  );
});

test('unscored sessions are not drawn, and a real zero is', () => {
  const sessions = [
    session('2026-05-03T07:00:00Z', 90),
    session('2026-05-02T07:00:00Z', null),
    session('2026-05-01T07:00:00Z', 0),
  ];
  assert.deepEqual(chartPoints(sessions), { period: null, scores: [0, 90] });
});

test('any history fits the chart, oldest first', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 3650 }),
      fc.integer({ min: 1, max: 48 }),
      (count, hoursApart) => {
        const improving = Array.from({ length: count }, (_, age) =>
          session(new Date(Date.UTC(2027, 0, 7, -age * hoursApart)).toISOString(), 100 - age / 50),
        );
        const { scores } = chartPoints(improving);
        assert.ok(scores.length >= 1 && scores.length <= 45);
        assert.deepEqual(
          scores,
          scores.toSorted((a, b) => a - b),
        );
      },
    ),
    { seed: 1, numRuns: 40 },
  );
});

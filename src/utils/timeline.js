// Ranges and chart points, by the phone's time zone. Session lists are newest first.
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';

const RANGE_DAYS = { week: 7, month: 30 };
const MAX_POINTS = 45;
const DAY_MS = 86_400_000;

const PERIODS = [
  { name: 'day', days: 1, startOf: startOfDay },
  { name: 'week', days: 7, startOf: startOfISOWeek },
  { name: 'month', days: 30, startOf: startOfMonth },
  { name: 'quarter', days: 91, startOf: startOfQuarter },
  { name: 'year', days: Infinity, startOf: startOfYear },
];

const timeOf = (session) => Date.parse(session.startedAt);

/** `range` is week (the last 7 days, today included), month (30) or all. */
export function sessionsInRange(sessions, range, now) {
  if (range === 'all') return sessions;
  const from = startOfDay(subDays(now, RANGE_DAYS[range] - 1)).getTime();
  const firstOlder = sessions.findIndex((session) => timeOf(session) < from);
  return firstOlder < 0 ? sessions : sessions.slice(0, firstOlder);
}

export const meanScore = (sessions) =>
  sessions.reduce((sum, session) => sum + session.overallScore, 0) / sessions.length;

export const scoredOnly = (sessions) =>
  sessions.filter(({ overallScore }) => overallScore !== null);

/** The scored sessions as points, oldest first: one each, or averaged by `period` if too many. */
export function chartPoints(sessions) {
  const scored = scoredOnly(sessions);
  if (scored.length <= MAX_POINTS) {
    return { period: null, scores: scored.map(({ overallScore }) => overallScore).reverse() };
  }
  const spanDays = (timeOf(scored[0]) - timeOf(scored.at(-1))) / DAY_MS;
  const { name, startOf } = PERIODS.find(({ days }) => spanDays / days < MAX_POINTS - 1);
  const groups = [];
  let groupStart = Infinity;
  for (const session of scored) {
    if (timeOf(session) < groupStart) {
      groupStart = startOf(session.startedAt).getTime();
      groups.push([]);
    }
    groups.at(-1).push(session);
  }
  return { period: name, scores: groups.map(meanScore).reverse() };
}

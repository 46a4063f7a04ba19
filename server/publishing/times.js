import * as z from 'zod';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const CLOCK = /^(?:(\d+):(?=[0-5]\d:))?(\d+):([0-5]\d(?:\.\d+)?)$/;
const WITH_UNITS = new RegExp(
  String.raw`^(?=.)(?:(${NUMBER}) ?m(?:ins?|inutes?)?\.? ?)?(?:(${NUMBER}) ?(?:s(?:ecs?|econds?)?\.?)?)?$`,
);
// Many people write a minute and a half as 1.30.
const CLOCK_OR_DECIMAL = /^(\d+)\.([0-5]\d)$/;

/** Keeps sums of decimal seconds comparable. */
export const roundTime = (seconds) => Math.round(seconds * 1000) / 1000;

/** A time as people write it ("90", "1:30", "30 s", "1 min 30 s"), in seconds. */
export const secondsSchema = z.string().transform((written, context) => {
  const text = written.replace(/,(?!\d{3})/, '.');
  const parts = text.match(CLOCK) ?? text.match(WITH_UNITS);
  if (CLOCK_OR_DECIMAL.test(text)) {
    const clock = text.replace('.', ':');
    context.addIssue(`“${written}” can be read two ways. Write ${clock} or ${text} s.`);
  } else if (!parts) {
    context.addIssue('Write a time such as 45, 45 s or 1:30.');
  } else {
    return roundTime(parts.slice(1).reduce((total, part = 0) => total * 60 + Number(part), 0));
  }
  return z.NEVER;
});

/** "0:07", "12:30.5", "1:02:00". */
export const formatVideoTime = (seconds) =>
  new Date(Math.round(seconds * 1000))
    .toISOString()
    .slice('1970-01-01T'.length, -1)
    .replace(/^(00:)?0?|\.?0{1,3}$/g, '');

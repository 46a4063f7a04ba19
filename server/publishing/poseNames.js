import * as z from 'zod';
import { poses } from '../../content/index.js';
import { likelyMeant } from './mistakes.js';

const NUMERALS = new Map(Object.entries({ one: 1, i: 1, two: 2, ii: 2, three: 3, iii: 3 }));

/** The text's words in plain lower-case letters and digits: "Child’s Café" gives childs, cafe. */
export const plainWords = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\p{Mark}'’]/gu, '')
    .toLowerCase()
    .match(/[a-z\d]+/g) ?? [];

const toKey = (name) =>
  plainWords(name)
    .filter((word) => word !== 'pose')
    .map((word) => NUMERALS.get(word) ?? word)
    .join('')
    .replace(/(?<=left|right)side$/, '');

// A name without its side stands for both sides.
const idsByKey = new Map();
for (const { id, family, side, name, sanskritName } of poses) {
  const names = [family, name.split(',')[0], sanskritName].filter(Boolean);
  const withSide = names.map((each) => `${each} ${side ?? ''}`);
  for (const key of new Set([name, ...names, ...withSide].map(toKey))) {
    idsByKey.set(key, [...(idsByKey.get(key) ?? []), id]);
  }
}
for (const { id } of poses) idsByKey.set(toKey(id), [id]);

function adviceOn(written, key) {
  const choicesFor = (known) => idsByKey.get(known).join(' or ');
  if (!written) return 'Name a pose.';
  if (idsByKey.has(key)) return `Say which “${written}” is meant: ${choicesFor(key)}.`;
  const meant = likelyMeant(key, [...idsByKey.keys()]);
  const hint = meant
    ? `Did you mean ${choicesFor(meant)}?`
    : `The poses are ${poses.map(({ id }) => id).join(', ')}.`;
  return `There is no pose called “${written}”. ${hint}`;
}

/** A pose's id, from its id, its name or its Sanskrit name. */
export const poseIdSchema = z.string().transform((written, context) => {
  const key = toKey(written);
  const ids = idsByKey.get(key);
  if (ids?.length === 1) return ids[0];
  context.addIssue(adviceOn(written, key));
  return z.NEVER;
});

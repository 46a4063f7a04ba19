import { closest, distance } from 'fastest-levenshtein';

/** One error that lists each `{ line, field, message }` in the order of the class file. */
export function mistakesError(mistakes) {
  const lines = mistakes
    .toSorted((a, b) => a.line - b.line)
    .map(({ line, field, message }) => `  line ${line}${field ? `, ${field}` : ''}: ${message}`);
  return new Error(['Fix these in class.yaml:', ...lines].join('\n'));
}

/** The known word that this one is probably a slip for, if any. */
export function likelyMeant(word, known) {
  const nearest = closest(word, known);
  if (distance(word, nearest) <= Math.max(2, word.length / 3)) return nearest;
  return known.find((other) => word.length > 2 && (other.includes(word) || word.startsWith(other)));
}

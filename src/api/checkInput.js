import { Problem } from '../utils/Problem.js';

/** What the user typed, tidied by `schema`. Throws the schema's own words for the first mistake. */
export function checkInput(schema, input) {
  const { success, data, error } = schema.safeParse(input);
  if (!success) throw new Problem('invalid', error.issues[0].message);
  return data;
}

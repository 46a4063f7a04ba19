import { Refusal } from './Refusal.js';

const MAX_FIELDS_NAMED = 20;

/** The input as its schema cleans it, or a 400 that names each wrong field by its path. */
export function parseInput(schema, input) {
  const { success, data, error } = schema.safeParse(input ?? {});
  if (success) return data;
  const issues = error.issues.slice(0, MAX_FIELDS_NAMED);
  const fields = {};
  for (const { path, message } of issues) fields[path.join('.')] ??= message;
  throw new Refusal(400, 'invalid', issues[0].message, { fields });
}

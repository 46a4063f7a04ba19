import { Refusal } from './Refusal.js';

const MAX_FIELDS_NAMED = 20;

// For checks whose schema has no wording of its own, as zod's is not fit to show.
const error = ({ path = [] }) =>
  `The ${path.findLast((key) => typeof key === 'string') ?? 'request'} is missing or isn’t valid.`;

/** The input as its schema cleans it, or a 400 that names each wrong field by its path. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input ?? {}, { error });
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_FIELDS_NAMED);
  const fields = {};
  for (const { path, message } of issues) fields[path.join('.')] ??= message;
  throw new Refusal(400, 'invalid', issues[0].message, { fields });
}

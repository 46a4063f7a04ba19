import { isMap, isScalar, isSeq } from 'yaml';
import { LIMITS } from '../../src/schema/limits.js';
import { parseClassYaml } from './classYaml.js';
import { CLASS_FIELDS, STEP_FIELDS } from './fields.js';
import { likelyMeant, mistakesError } from './mistakes.js';

const FREE_TEXT_FIELDS = ['title', 'teacher', 'description', 'note'];

function adviceOnUnknown(name, known) {
  const meant = likelyMeant(name, known);
  const hint = meant ? `Did you mean “${meant}”?` : `The fields here are ${known.join(', ')}.`;
  return `There is no such field. ${hint}`;
}

/** Whether the text after a # could be part of the value. In free text, it always could. */
function isAmbiguousComment(comment, isFreeText) {
  if (!comment) return false;
  return isFreeText || /^(\S| \d+$)/.test(comment);
}

function readValue(node, schema, isFreeText) {
  if (node && (!isScalar(node) || node.anchor)) {
    return { message: 'Write one value, in "quotes" if it starts with a symbol.' };
  }
  // Unquoted, "Flow #2" would lose its number as a comment.
  if (node?.type === 'PLAIN' && isAmbiguousComment(node.comment, isFreeText)) {
    return { message: 'Put "quotes" around this text, to show whether the # is part of it.' };
  }
  const oneLine = (node?.source ?? '').replace(/\s+/g, ' ').trim().normalize();
  const { data, error } = schema.safeParse(oneLine);
  return { value: data, message: error?.issues[0].message };
}

/**
 * Reads the class and each step as `{ values, blame(field, message) }`. A field with a mistake has
 * no value, and `blame` adds to `mistakes`, so that later checks report along with these.
 */
export function readClassFile(text) {
  const { document, lineOf } = parseClassYaml(text);
  const mistakes = [];

  function readSection(map, schemas, { label = '', lists = [] }) {
    const known = [...Object.keys(schemas), ...lists];
    const pairs = new Map();
    const blame = (name, message, node = pairs.get(name)?.key ?? map) =>
      mistakes.push({ line: lineOf(node), field: label + name, message });

    const explained = new Set();
    for (const pair of map.items) {
      const name = String(pair.key).toLowerCase();
      if (pairs.has(name)) blame(name, 'This field is written twice.', pair.key);
      else if (known.includes(name)) pairs.set(name, pair);
      else {
        blame(name, adviceOnUnknown(name, known), pair.key);
        explained.add(likelyMeant(name, known));
      }
    }

    const nodeOf = (name) => pairs.get(name)?.value;
    const values = {};
    for (const [name, schema] of Object.entries(schemas)) {
      const { value, message } = readValue(nodeOf(name), schema, FREE_TEXT_FIELDS.includes(name));
      values[name] = value;
      if (message && pairs.has(name)) blame(name, message);
      else if (message && !explained.has(name)) blame(name, `This field is missing. ${message}`);
    }
    return { values, blame, nodeOf };
  }

  function readStep(node, index) {
    const field = `step ${index + 1}`;
    if (isMap(node)) return readSection(node, STEP_FIELDS, { label: `${field} ` });
    mistakes.push({
      line: lineOf(node),
      field,
      message: 'Write “pose:”, “at:” and “hold:” lines.',
    });
    return { values: {} };
  }

  if (!isMap(document.contents)) {
    const message = 'Write the class as “field: value” lines, starting with “title:”.';
    throw mistakesError([{ line: lineOf(document.contents), message }]);
  }
  const { values, blame, nodeOf } = readSection(document.contents, CLASS_FIELDS, {
    lists: ['steps'],
  });
  if (values.level === 'beginner' && values.premium) {
    blame('premium', 'Beginner classes are free for everyone. Write no, or change the level.');
  }
  const items = isSeq(nodeOf('steps')) ? nodeOf('steps').items : [];
  if (items.length === 0 || items.length > LIMITS.steps) {
    blame('steps', `List 1 to ${LIMITS.steps} steps, each starting with “- pose:”.`);
  }
  return { values, blame, steps: items.slice(0, LIMITS.steps).map(readStep), mistakes };
}

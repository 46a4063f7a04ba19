import { LineCounter, parseDocument } from 'yaml';
import { CLASS_FIELDS, STEP_FIELDS } from './fields.js';
import { mistakesError } from './mistakes.js';

const FIELD_NAMES = Object.keys({ ...CLASS_FIELDS, ...STEP_FIELDS }).join('|');
const FIELD_LINE = new RegExp(`^( *(?:- +)?)(${FIELD_NAMES}) *:(.*)$`, 'im');

const SYNTAX_ADVICE = {
  TAB_AS_INDENT: 'Indent with spaces, not tabs.',
  MULTIPLE_DOCS: 'Write one class in each file.',
};
const GENERAL_ADVICE =
  'This line can’t be read. Write it as “field: value”, lined up with its neighbours, and put ' +
  '"quotes" around a whole value that has a colon or starts with a symbol.';

// Word processors curl the quotes around a value, and people leave out the space after a colon.
const IN_CURLY_QUOTES = /^(?:[“„][^“”]*[”“]|‘[^‘]*’)(?= +#|$)/;
const straightQuoted = (curly) => JSON.stringify(curly.slice(1, -1));
const straighten = (line, indent, name, value) =>
  `${indent}${name}: ${value.trim().replace(IN_CURLY_QUOTES, straightQuoted)}`;

/** The file as a YAML document whose values are all text, so that "1:30" and "no" stay as written. */
export function parseClassYaml(text) {
  const tidied = text
    .replace(/\r\n?/g, '\n')
    .replace(/\p{Space_Separator}/gu, ' ')
    .replace(/^```\w* *$/gm, '')
    .split('\n')
    .map((line) => line.replace(FIELD_LINE, straighten));
  const lineCounter = new LineCounter();
  const document = parseDocument(tidied.join('\n'), {
    schema: 'failsafe',
    uniqueKeys: false,
    lineCounter,
  });
  const lineAt = (offset) => lineCounter.linePos(offset).line;

  // Later syntax errors mostly follow from the first.
  const [error] = [...document.errors, ...document.warnings];
  if (error) {
    const line = lineAt(error.pos[0]);
    const field = tidied[line - 1].match(FIELD_LINE)?.[2];
    throw mistakesError([{ line, field, message: SYNTAX_ADVICE[error.code] ?? GENERAL_ADVICE }]);
  }
  return { document, lineOf: (node) => (node ? lineAt(node.range[0]) : 1) };
}

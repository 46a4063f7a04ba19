// Parses a recording: CSV with the columns tMs, slot, w, x, y and z, in time order.
import Papa from 'papaparse';
import { SLOTS } from '../../src/schema/slots.js';
import { Problem } from '../../src/utils/Problem.js';

const COLUMNS = ['tMs', 'slot', 'w', 'x', 'y', 'z'];
const MAX_DURATION_HOURS = 6;
const DELIMITER_SAMPLE_LENGTH = 2000;
const NUMBER_PATTERN = /^[-+]?(\d+([.,]\d*)?|[.,]\d+)(e[-+]?\d+)?$/i;

const normaliseName = (name) => name.toLowerCase().replace(/[\s_-]/g, '');
const SLOTS_BY_NAME = new Map(SLOTS.map((slot) => [normaliseName(slot), slot]));

const areBlank = (cells) => cells.every((cell) => cell.trim() === '');

function createParseError(lineNumber, cause) {
  return new Problem('invalidRecording', `Line ${lineNumber}: ${cause}.`);
}

function findColumnIndexes({ cells, lineNumber }) {
  const names = cells.map(normaliseName);
  return COLUMNS.map((column) => {
    const index = names.indexOf(normaliseName(column));
    if (index === -1) {
      throw createParseError(
        lineNumber,
        `missing column ${column}. Expected UTF-8 text with the header ${COLUMNS}`,
      );
    }
    if (names.lastIndexOf(normaliseName(column)) !== index) {
      throw createParseError(lineNumber, `duplicate column ${column}`);
    }
    return index;
  });
}

function parseNumber(text, column, lineNumber) {
  if (!NUMBER_PATTERN.test(text)) {
    throw createParseError(lineNumber, `${column} must be a number, got ${JSON.stringify(text)}`);
  }
  return Number(text.replace(',', '.'));
}

function parseSample([time, slotName, ...components], lineNumber) {
  const slot = SLOTS_BY_NAME.get(normaliseName(slotName));
  if (!slot) {
    throw createParseError(
      lineNumber,
      `slot must be one of ${SLOTS.join(', ')}, got ${JSON.stringify(slotName)}`,
    );
  }
  // A faulty sensor can emit NaN. The coach treats it as an invalid sample.
  const quat = components.map((text, index) =>
    text.toLowerCase() === 'nan' ? NaN : parseNumber(text, 'wxyz'[index], lineNumber),
  );
  return { tMs: parseNumber(time, 'tMs', lineNumber), slot, quat };
}

function validateTimestamp(tMs, previousSamples, lineNumber) {
  if (!Number.isFinite(tMs)) throw createParseError(lineNumber, `tMs must be finite, got ${tMs}`);
  if (previousSamples.length === 0) return;
  const previousMs = previousSamples.at(-1).tMs;
  if (tMs < previousMs) {
    throw createParseError(
      lineNumber,
      `tMs decreases from ${previousMs} to ${tMs}. Rows must be in time order`,
    );
  }
  if (tMs - previousSamples[0].tMs > MAX_DURATION_HOURS * 3_600_000) {
    throw createParseError(
      lineNumber,
      `tMs ${tMs} exceeds the maximum duration of ${MAX_DURATION_HOURS} hours. The unit is milliseconds`,
    );
  }
}

function readRows(text) {
  // Blank lines break delimiter detection, but the full parse keeps them for line numbering.
  const { delimiter } = Papa.parse(text.slice(0, DELIMITER_SAMPLE_LENGTH), {
    skipEmptyLines: 'greedy',
  }).meta;
  return Papa.parse(text, { delimiter })
    .data.map((cells, index) => ({ cells, lineNumber: index + 1 }))
    .filter(({ cells }) => !areBlank(cells));
}

/** Returns [{ tMs, slot, quat: [w, x, y, z] }], or throws a Problem that names the line. */
export function parseRecording(text) {
  const [header, ...rows] = readRows(text.replace(/\r\n?/g, '\n'));
  if (!header) throw createParseError(1, 'the file is empty');
  const columnIndexes = findColumnIndexes(header);
  const columnCount = header.cells.length;
  const lastRequiredIndex = Math.max(...columnIndexes);
  if (rows.length === 0) throw createParseError(header.lineNumber, 'no samples follow the header');

  const samples = [];
  for (const { cells, lineNumber } of rows) {
    if (cells.length <= lastRequiredIndex || !areBlank(cells.slice(columnCount))) {
      throw createParseError(lineNumber, `expected ${columnCount} values, got ${cells.length}`);
    }
    const values = columnIndexes.map((index) => cells[index].trim());
    const sample = parseSample(values, lineNumber);
    validateTimestamp(sample.tMs, samples, lineNumber);
    samples.push(sample);
  }
  return samples;
}

import { format } from 'date-fns/format';
import Papa from 'papaparse';

// Without it, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

// Papa Parse's own pattern misses a formula with a line break in it, and the full-width signs.
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

// Spreadsheets parse this as a date, but not ISO 8601's "T" and offset.
const localTime = (instant) => format(new Date(instant), 'yyyy-MM-dd HH:mm:ss');
// Whole numbers read the same where the decimal mark is a comma.
const whole = (number) => (number === null ? null : Math.round(number));

const sessionCells = (session) => [
  localTime(session.startedAt),
  session.classTitle,
  session.durationSec,
  whole(session.overallScore),
  session.feedbackLevel,
  session.sensorsUsed,
];
const SESSION_HEADINGS = ['Started', 'Class', 'Duration (s)', 'Score', 'Feedback level', 'Sensors'];

export const TOTALS_TABLE = {
  headings: [...SESSION_HEADINGS, 'Poses', 'Cues given', 'Cues corrected', 'Session ID'],
  rowsOf: (entry) => [
    [...sessionCells(entry), entry.poseCount, entry.cuesGiven, entry.cuesCorrected, entry.id],
  ],
};

const POSE_HEADINGS = ['Pose number', 'Pose', 'Pose score', 'Hold (s)'];
const CUE_HEADINGS = ['Cue', 'Given at (s)', 'Corrected', 'Corrected at (s)'];
const blank = (headings) => headings.map(() => null);

const cueCells = (cue) => [
  cue.text,
  whole(cue.atSec),
  cue.corrected ? 'yes' : 'no',
  whole(cue.correctedAtSec),
];

function poseRows(pose) {
  const cues = pose.cues.length > 0 ? pose.cues.map(cueCells) : [blank(CUE_HEADINGS)];
  return cues.map((cue) => [
    pose.order + 1,
    pose.poseName,
    whole(pose.score),
    pose.holdSec,
    ...cue,
  ]);
}

/** A row for each cue. A pose without cues, or a session without poses, still has one. */
export const CUES_TABLE = {
  headings: [...SESSION_HEADINGS, ...POSE_HEADINGS, ...CUE_HEADINGS, 'Session ID'],
  rowsOf(session) {
    const start = sessionCells(session);
    const details = session.poses.flatMap(poseRows);
    if (details.length === 0) details.push(blank([...POSE_HEADINGS, ...CUE_HEADINGS]));
    return details.map((detail) => [...start, ...detail, session.id]);
  },
};

const toLines = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;

export const csvFormat = ({ headings, rowsOf }) => ({
  extension: 'csv',
  mimeType: 'text/csv',
  encode: (sessions) => sessions.map((session) => toLines(rowsOf(session))).join(''),
  join: (parts) => BYTE_ORDER_MARK + toLines([headings]) + parts.join(''),
});

export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** "1 pose", "3 poses". */
export const countOf = (count, noun, plural = `${noun}s`) =>
  `${count} ${count === 1 ? noun : plural}`;

/** "chest", "chest and pelvis", "chest, pelvis and left thigh". */
export const listInWords = (items) =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;

/** "0:07", "12:30". */
export function formatClock(seconds) {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** "45 s", "12 min", "1 h 5 min". */
export function formatLength(seconds) {
  if (seconds < 60) return `${Math.round(seconds)} s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

/** "Tree" for "Tree, left side". */
export const nameWithoutSide = (pose) => pose.name.split(',')[0];

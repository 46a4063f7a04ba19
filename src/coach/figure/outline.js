// Draws a smooth skin round a row of ellipses.

const QUARTER = Math.PI / 2;
const CAP_ANGLES = [-QUARTER / 2, 0, QUARTER / 2];

/** The point of an ellipse that lies farthest in a direction. */
function edgeOf({ x, y, xx, xy, yy }, angle) {
  const dx = Math.cos(angle);
  const dy = Math.sin(angle);
  const reach = Math.sqrt(xx * dx * dx + 2 * xy * dx * dy + yy * dy * dy);
  return { x: x + (xx * dx + xy * dy) / reach, y: y + (xy * dx + yy * dy) / reach };
}

function edgePoints(row) {
  const last = row.length - 1;
  const headings = row.map((_, index) => {
    const before = row[Math.max(index - 1, 0)];
    const after = row[Math.min(index + 1, last)];
    return Math.atan2(after.y - before.y, after.x - before.x);
  });
  const flank = (turn) => row.map((ellipse, index) => edgeOf(ellipse, headings[index] + turn));
  const cap = (index, turn) =>
    CAP_ANGLES.map((angle) => edgeOf(row[index], headings[index] + turn + angle));
  return flank(-QUARTER).concat(cap(last, 0), flank(QUARTER).reverse(), cap(0, Math.PI));
}

export const tenths = (value) => Math.round(value * 10) / 10;

/** SVG path data. Every outline winds the same way, so several in one path fill as their union. */
export function outline(row) {
  const points = edgePoints(row);
  const at = (index) => points[(index + points.length) % points.length];
  const tangents = points.map((_, index) => {
    const angle = Math.atan2(at(index + 1).y - at(index - 1).y, at(index + 1).x - at(index - 1).x);
    return { x: Math.cos(angle), y: Math.sin(angle) };
  });
  const along = (index, distance) => {
    const { x, y } = at(index);
    const tangent = tangents[index % points.length];
    return `${tenths(x + tangent.x * distance)} ${tenths(y + tangent.y * distance)}`;
  };
  const curves = points.map(({ x, y }, index) => {
    const handle = Math.hypot(at(index + 1).x - x, at(index + 1).y - y) / 3;
    return `C${along(index, handle)} ${along(index + 1, -handle)} ${along(index + 1, 0)}`;
  });
  return `M${along(0, 0)}${curves.join('')}Z`;
}

export function boundsOf(ellipses) {
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const { x, y, xx, yy } of ellipses) {
    bounds.left = Math.min(bounds.left, x - Math.sqrt(xx));
    bounds.right = Math.max(bounds.right, x + Math.sqrt(xx));
    bounds.top = Math.min(bounds.top, y - Math.sqrt(yy));
    bounds.bottom = Math.max(bounds.bottom, y + Math.sqrt(yy));
  }
  return bounds;
}

// Draws a smooth skin round a row of ellipses.

const QUARTER = Math.PI / 2;
// Seen end on, a row's ellipses nest, and its flanks would turn inside out without this limit.
const MAX_TAPER = 0.9;
const CAP_SHARES = [0.25, 0.5, 0.75];
// Together, two handles of this length make an eighth of a circle.
const HANDLES_PER_CHORD = 0.69;
// Keeps the two handles near equal along a gentle curve.
const EVENNESS = 0.2;

export const tenths = (value) => Math.round(value * 10) / 10;

/** The point of an ellipse whose outward normal has this angle, and the way that the edge runs there. */
function edgeOf({ x, y, xx, xy, yy }, normal) {
  const nx = Math.cos(normal);
  const ny = Math.sin(normal);
  const reach = Math.sqrt(xx * nx * nx + 2 * xy * nx * ny + yy * ny * ny);
  return {
    x: x + (xx * nx + xy * ny) / reach,
    y: y + (xy * nx + yy * ny) / reach,
    dx: -ny,
    dy: nx,
    normal,
  };
}

function headingAt(points, index) {
  const before = points[Math.max(index - 1, 0)];
  const after = points[Math.min(index + 1, points.length - 1)];
  return Math.atan2(after.y - before.y, after.x - before.x);
}

/** One side of the row, touching each ellipse where the row's taper makes it touch. */
function flankOf(row) {
  const headings = row.map((_, index) => headingAt(row, index));
  const square = row.map((ellipse, index) => edgeOf(ellipse, headings[index] - QUARTER));
  return row.map((ellipse, index) => {
    const taper = Math.asin(Math.sin(headingAt(square, index) - headings[index]));
    return edgeOf(
      ellipse,
      headings[index] - QUARTER + Math.max(-MAX_TAPER, Math.min(MAX_TAPER, taper)),
    );
  });
}

function capOf(ellipse, from, to) {
  const turn = to.normal - from.normal;
  const sweep = turn - 2 * Math.PI * Math.floor(turn / (2 * Math.PI));
  return CAP_SHARES.map((share) => edgeOf(ellipse, from.normal + share * sweep));
}

const along = ({ x, y, dx, dy }, cm) => `${tenths(x + dx * cm)} ${tenths(y + dy * cm)}`;

/** The end that points farther off the chord gets the shorter handle, so a flat hem stays flat. */
function curve(from, to) {
  const [x, y] = [to.x - from.x, to.y - from.y];
  const chord = Math.hypot(x, y) + Number.EPSILON;
  const fromOff = Math.abs(from.dx * y - from.dy * x) / chord + EVENNESS;
  const toOff = Math.abs(to.dx * y - to.dy * x) / chord + EVENNESS;
  const scale = (HANDLES_PER_CHORD * chord) / (fromOff + toOff);
  return `C${along(from, scale * toOff)} ${along(to, -scale * fromOff)} ${along(to, 0)}`;
}

/** SVG path data. Every outline winds the same way, so several in one path fill as their union. */
export function outline(row) {
  const out = flankOf(row);
  const back = flankOf([...row].reverse());
  const points = out.concat(
    capOf(row.at(-1), out.at(-1), back[0]),
    back,
    capOf(row[0], back.at(-1), out[0]),
  );
  let from = points.at(-1);
  let path = `M${along(from, 0)}`;
  for (const to of points) {
    path += curve(from, to);
    from = to;
  }
  return `${path}Z`;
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

/** The same row, with each ellipse about `cm` larger all round. */
export const swollen = (row, cm) =>
  row.map((ellipse) => {
    const growth = cm * cm + 2 * cm * Math.sqrt((ellipse.xx + ellipse.yy) / 2);
    return { ...ellipse, xx: ellipse.xx + growth, yy: ellipse.yy + growth };
  });

// A drawing is { viewBox, shapes: [{ key, d, fill }] }, back to front, in centimetres.
import figureColors from '../../constants/figureColors.js';
import { postureToBody } from '../posture.js';
import { faceTarget } from './faceTarget.js';
import { drawMat } from './mat.js';
import { outline, swollen, tenths } from './outline.js';
import { boundsOfParts, stageBody } from './stage.js';

// Looking down a little shows the mat's surface.
const EYE_ABOVE_DEG = 8;
const MARGIN_CM = 3;
// A low or narrow pose is framed with some air, so that it is not drawn as a giant.
const MIN_FRAME_HEIGHT_CM = 120;
// The live frame is fixed by the target, with room for a body that strays from it.
const LIVE = { roomCm: 14, minHeightCm: 140, ghostRimCm: 2 };

/** Neighbouring parts of one colour share a shape, which leaves fewer nodes to render. */
function paint(parts, paletteOf) {
  const shapes = [];
  for (const part of parts) {
    const fill = paletteOf(part)[part.material][part.isFar ? 1 : 0];
    if (shapes.at(-1)?.fill !== fill) shapes.push({ key: part.name, d: '', fill });
    shapes.at(-1).d += part.rows.map(outline).join('');
  }
  return shapes;
}

const viewBoxOf = ({ left, right, top, bottom }) =>
  [left - MARGIN_CM, top - MARGIN_CM, right - left + 2 * MARGIN_CM, bottom - top + 2 * MARGIN_CM]
    .map(tenths)
    .join(' ');

/** A posture on its mat: the drawing, and the staging that more can be drawn over. */
export function drawScene(posture, { mirrored }) {
  const view = { from: posture.view.from, above: posture.view.above + EYE_ABOVE_DEG, mirrored };
  const body = postureToBody(posture);
  const staged = stageBody(body, posture, view);
  const figure = boundsOfParts(staged.parts);
  const mat = drawMat(figure, view.above);
  const bounds = { ...mat.bounds, top: figure.top };
  const air = Math.max(0, MIN_FRAME_HEIGHT_CM - (bounds.bottom - bounds.top)) / 2;
  const drawing = {
    viewBox: viewBoxOf({ ...bounds, top: bounds.top - air, bottom: bounds.bottom + air }),
    shapes: [...mat.shapes, ...paint(staged.parts, () => figureColors.plain)],
  };
  return { ...staged, view, body, mat, bounds, drawing };
}

// Lists show a pose many times over, and the live view needs its target on every frame.
const scenes = new WeakMap();

function sceneOf(posture) {
  // Poses are shown as in a mirror: lean left, and the figure leans to the left of the screen.
  if (!scenes.has(posture)) scenes.set(posture, drawScene(posture, { mirrored: true }));
  return scenes.get(posture);
}

export const drawFigure = (posture) => sceneOf(posture).drawing;

const drawGhost = (parts) => ({
  key: 'ghost',
  d: parts
    .flatMap((part) => part.rows)
    .map((row) => outline(swollen(row, LIVE.ghostRimCm)))
    .join(''),
  fill: figureColors.ghost,
});

/** The measured body over a ghost of the posture. Parts without a sensor copy the posture, muted. */
export function drawLiveFigure(posture, body, highlightSlots = []) {
  const target = sceneOf(posture);
  target.ghost ??= drawGhost(target.parts);
  const { parts } = stageBody(faceTarget(body, target.body), posture, target.view);
  const paletteOf = ({ name, slot }) => {
    if (!body[slot]) return figureColors.muted;
    return highlightSlots.includes(name) ? figureColors.highlighted : figureColors.plain;
  };
  const { left, right, top, bottom } = target.bounds;
  return {
    viewBox: viewBoxOf({
      left: left - LIVE.roomCm,
      right: right + LIVE.roomCm,
      top: Math.min(top - LIVE.roomCm, -LIVE.minHeightCm),
      bottom,
    }),
    shapes: [...target.mat.shapes, target.ghost, ...paint(parts, paletteOf)],
  };
}

// A drawing is { viewBox, shapes: [{ key, d, fill }] }, back to front, in centimetres.
import figureColors from '../../constants/figureColors.js';
import { postureToBody } from '../posture.js';
import { drawMat } from './mat.js';
import { outline, tenths } from './outline.js';
import { boundsOfParts, stageBody } from './stage.js';

// Looking down a little shows the mat's surface.
const EYE_ABOVE_DEG = 8;
const MARGIN_CM = 3;
// A low pose is framed with some air, so that it is not drawn as a giant.
const MIN_FRAME_HEIGHT_CM = 124;

/** Neighbouring parts of one colour share a shape, which leaves fewer nodes to render. */
export function paint(parts) {
  const shapes = [];
  for (const { name, material, rows, isFar, palette = figureColors.plain } of parts) {
    const fill = palette[material].at(isFar ? -1 : 0);
    if (shapes.at(-1)?.fill !== fill) shapes.push({ key: name, d: '', fill });
    shapes.at(-1).d += rows.map(outline).join('');
  }
  return shapes;
}

export function viewBoxOf({ left, right, top, bottom }) {
  const air = Math.max(MARGIN_CM, (MIN_FRAME_HEIGHT_CM - (bottom - top)) / 2);
  return [left - MARGIN_CM, top - air, right - left + 2 * MARGIN_CM, bottom - top + 2 * air]
    .map(tenths)
    .join(' ');
}

/** A posture on its mat: the drawing, and the staging that more can be drawn over. */
export function drawScene(posture, { mirrored }) {
  const view = { from: posture.view.from, above: posture.view.above + EYE_ABOVE_DEG, mirrored };
  const staged = stageBody(postureToBody(posture), posture, view);
  const figure = boundsOfParts(staged.parts);
  const mat = drawMat(figure, view.above);
  const bounds = { ...mat.bounds, top: Math.min(figure.top, mat.bounds.top) };
  const drawing = { viewBox: viewBoxOf(bounds), shapes: [...mat.shapes, ...paint(staged.parts)] };
  return { ...staged, mat, bounds, drawing };
}

// Lists show a pose many times over, and the live view needs its target on every frame.
const scenes = new WeakMap();

/** Poses are shown as in a mirror: lean left, and the figure leans to the left of the screen. */
export function sceneOf(posture) {
  if (!scenes.has(posture)) scenes.set(posture, drawScene(posture, { mirrored: true }));
  return scenes.get(posture);
}

export const drawFigure = (posture) => sceneOf(posture).drawing;

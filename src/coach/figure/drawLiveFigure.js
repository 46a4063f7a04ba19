import figureColors from '../../constants/figureColors.js';
import { completeBody } from './completeBody.js';
import { paint, sceneOf, viewBoxOf } from './drawFigure.js';
import { faceTarget } from './faceTarget.js';
import { likelyForm } from './likelyForm.js';
import { outline, swollen } from './outline.js';
import { LAYERS } from './parts.js';
import { stageBody } from './stage.js';

// In centimetres: room for a body that strays from the pose, and the width of each rim.
const LIVE = { room: 12, ghostRim: 2, highlightRim: 1.3 };

const silhouette = (parts, rimCm) =>
  parts.flatMap((part) => part.rows.map((row) => outline(swollen(row, rimCm)))).join('');

const backdrops = new WeakMap();

/** What stays still while the body moves: the frame, the mat and the ghost. */
function backdropOf(pose) {
  if (!backdrops.has(pose)) {
    const { bounds, mat, parts } = sceneOf(pose.posture);
    const easier = sceneOf(pose.easierPosture).bounds;
    backdrops.set(pose, {
      viewBox: viewBoxOf({
        left: Math.min(bounds.left - LIVE.room, easier.left),
        right: Math.max(bounds.right + LIVE.room, easier.right),
        top: Math.min(bounds.top, easier.top) - LIVE.room,
        bottom: Math.max(bounds.bottom, easier.bottom),
      }),
      shapes: [
        ...mat.shapes,
        { key: 'ghost', d: silhouette(parts, LIVE.ghostRim), fill: figureColors.ghost },
      ],
    });
  }
  return backdrops.get(pose);
}

/** Colours a part, and brings it forward if it is cued but hidden, or measured but under muted legs. */
function styled(part, body, highlightSlots) {
  const isHips = part.name === 'pelvis';
  if (!body[part.slot]) return { ...part, palette: figureColors.muted };
  if (highlightSlots.includes(part.name)) {
    const layer = isHips || part.isFar ? LAYERS.cued : part.layer;
    return { ...part, layer, palette: figureColors.highlighted };
  }
  return isHips && !(body.leftThigh && body.rightThigh)
    ? { ...part, layer: LAYERS.overLegs }
    : part;
}

// Amber alone is too close to skin, so a cued part is ringed as well.
const withRim = (part) =>
  part.palette === figureColors.highlighted
    ? [
        {
          ...part,
          name: `${part.name}Rim`,
          material: 'rim',
          rows: part.rows.map((row) => swollen(row, LIVE.highlightRim)),
        },
        part,
      ]
    : part;

/** The measured body over a ghost of the pose. Parts without a sensor copy the pose, muted. */
export function drawLiveFigure(pose, body, highlightSlots = []) {
  const target = sceneOf(pose.posture);
  const measured = faceTarget(body, target.body);
  const form = likelyForm(measured, target, sceneOf(pose.easierPosture));
  const parts = stageBody(completeBody(measured, form), form.posture, target.view)
    .parts.map((part) => styled(part, body, highlightSlots))
    .sort((a, b) => a.layer - b.layer)
    .flatMap(withRim);
  const { viewBox, shapes } = backdropOf(pose);
  return { viewBox, shapes: [...shapes, ...paint(parts)] };
}

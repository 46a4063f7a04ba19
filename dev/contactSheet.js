// Writes a page of figures to look over: node dev/contactSheet.js [pattern of pose ids] > sheet.html
import { poses } from '../content/index.js';
import { drawFigure } from '../src/coach/figure/drawFigure.js';
import { drawLiveFigure } from '../src/coach/figure/drawLiveFigure.js';
import { drawingToSvg } from '../src/coach/figure/svg.js';
import { postureToBody } from '../src/coach/posture.js';
import colors from '../src/constants/colors.js';
import { faultsOf } from './simulation/formFaults.js';

const picture = (kind, drawing, caption) =>
  `<figure class="${kind}">${drawingToSvg(drawing)}<figcaption>${caption}</figcaption></figure>`;

const faultPictures = (pose) =>
  faultsOf(pose, 10).map(({ rule, cue, body }) =>
    picture('fault', drawLiveFigure(pose, body, rule.requiredSlots), cue),
  );

function trunkOnlyPicture(pose) {
  const { chest, pelvis } = postureToBody(pose.easierPosture);
  return picture(
    'trunk',
    drawLiveFigure(pose, { chest, pelvis }),
    `${pose.name}: easier, two sensors`,
  );
}

const chosen = poses.filter((pose) => new RegExp(process.argv[2] ?? '').test(pose.id));

console.log(`<!doctype html><meta charset="utf-8"><title>Poses</title>
<style>
  body { display: flex; flex-wrap: wrap; gap: 6px; font: 12px sans-serif; color: ${colors.ink}; }
  figure { width: 240px; margin: 0; padding: 6px; border-radius: 16px; background: ${colors.panel}; text-align: center; }
  svg { width: 100%; aspect-ratio: 1; }
</style>
${[
  ...chosen.map((pose) => picture('full', drawFigure(pose.posture), pose.name)),
  ...chosen.map((pose) =>
    picture('easier', drawFigure(pose.easierPosture), `${pose.name}: ${pose.easierOption}`),
  ),
  ...chosen.map(trunkOnlyPicture),
  ...chosen.flatMap(faultPictures),
].join('\n')}`);

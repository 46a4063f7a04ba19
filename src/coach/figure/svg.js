import { drawFigure } from './drawFigure.js';

export function drawingToSvg({ viewBox, shapes }) {
  const paths = shapes.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${paths.join('')}</svg>`;
}

/** A pose's picture as an SVG document. */
export const figureSvg = (pose) => drawingToSvg(drawFigure(pose.posture));

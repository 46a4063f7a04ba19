/** Every number in a drawing's paths: x, y, x, y and so on. */
export const coordinatesOf = ({ shapes }) =>
  shapes.flatMap(({ d }) =>
    d
      .split(/[MCLQZ ]/)
      .filter(Boolean)
      .map(Number),
  );

/** How far a drawing sticks out of its frame. */
export function overflowCm(drawing) {
  const [left, top, width, height] = drawing.viewBox.split(' ').map(Number);
  return coordinatesOf(drawing).reduce((most, value, index) => {
    const [start, length] = index % 2 ? [top, height] : [left, width];
    return Math.max(most, start - value, value - start - length);
  }, 0);
}

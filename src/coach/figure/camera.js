// Flattens the figure onto the page, whose x runs right and y down. Depth grows towards the viewer.
import { mat3 } from 'gl-matrix';
import { Y, Z, compose, rotate, turnAbout } from '../rotation.js';

/** `floorZ` is the height in the skeleton's space that is drawn at y = 0. */
export function createCamera({ from, above, mirrored }, floorZ) {
  const worldToView = compose(turnAbout(Y, above), turnAbout(Z, -from));
  const across = mirrored ? -1 : 1;

  function point([worldX, worldY, worldZ]) {
    const [depth, x, up] = rotate(worldToView, [worldX, worldY, worldZ - floorZ]);
    return { x: across * x, y: -up, depth };
  }

  /** A bone's ellipsoids as ellipses: a centre, and the symmetric matrix xx, xy, yy of their spread. */
  function ellipses(bone, ellipsoids) {
    const origin = point(bone.origin);
    const m = mat3.fromQuat([], compose(worldToView, bone.rotation));
    return ellipsoids.map(([x, y, z, a, b, c]) => ({
      x: origin.x + across * (m[1] * x + m[4] * y + m[7] * z),
      y: origin.y - (m[2] * x + m[5] * y + m[8] * z),
      xx: (m[1] * a) ** 2 + (m[4] * b) ** 2 + (m[7] * c) ** 2,
      yy: (m[2] * a) ** 2 + (m[5] * b) ** 2 + (m[8] * c) ** 2,
      xy: -across * (m[1] * m[2] * a * a + m[4] * m[5] * b * b + m[7] * m[8] * c * c),
    }));
  }

  return { point, ellipses };
}

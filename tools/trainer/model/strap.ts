import { CatmullRomCurve3, Vector3 } from 'three';
import { lerp, smoothstep } from '../math/scalar';
import { TOWEL_STRAP } from '../rig/props';
import { createGridSurface } from '../sculpting/surface';
import { MATERIAL_NAMES } from './materials';
import type { Mesh } from './mesh';

const SIDE_COUNT = 28;
const ROWS_PER_SPAN = 20;
/** Low, so that the towel stays taut between its points. */
const CURVE_TENSION = 0.2;
const GRIP_RADIUS = 0.015;
/** Metres from a grip at which the towel regains its full width. */
const BUNCHING_DISTANCE = 0.15;
const FOLD_COUNT = 5;
const FOLD_TILT = 0.45;
const TAIL = { reach: 0.065, drop: 0.15, lowestY: 0.012 };
/** The rows, counted from either end, that carry a woven stripe. */
const STRIPE_ROWS = [4, 5, 6, 9, 10];

/** The two points over which the loose end leaves `grip` and hangs down, starting at the grip. */
function getTail(grip: Vector3, neighbor: Vector3): Vector3[] {
  const outward = grip.clone().sub(neighbor).setLength(TAIL.reach);
  return [
    { reach: 1, drop: 0.12 },
    { reach: 1.25, drop: 1 },
  ].map(({ reach, drop }) => {
    const point = grip.clone().addScaledVector(outward, reach);
    return point.setY(Math.max(point.y - drop * TAIL.drop, TAIL.lowestY));
  });
}

/** A towel through `points`, bunched at the first and last, with loose ends. Its broad side faces `towardsEye`. */
export function buildStrap(points: readonly Vector3[], towardsEye: Vector3): Mesh {
  const grips = [points[0]!, points.at(-1)!] as const;
  const path = [...getTail(grips[0], points[1]!).reverse(), ...points, ...getTail(grips[1], points.at(-2)!)];
  const curve = new CatmullRomCurve3(path, false, 'catmullrom', CURVE_TENSION);
  const rowCount = (path.length - 1) * ROWS_PER_SPAN;
  const sections = curve.getPoints(rowCount).map((centre, row) => {
    const tangent = curve.getTangent(row / rowCount);
    const across = tangent.clone().cross(towardsEye).normalize();
    const spread = smoothstep(0.03, BUNCHING_DISTANCE, Math.min(...grips.map((grip) => grip.distanceTo(centre))));
    return { centre, across, facing: across.clone().cross(tangent), spread, endRow: Math.min(row, rowCount - row) };
  });

  const normals: number[] = [];
  const materials: number[] = [];
  const { positions, indices } = createGridSurface(SIDE_COUNT, rowCount, (column, row) => {
    const { centre, across, facing, spread, endRow } = sections[row]!;
    const angle = (2 * Math.PI * column) / SIDE_COUNT;
    const halfWidth = lerp(GRIP_RADIUS, TOWEL_STRAP.width / 2, spread);
    const halfThickness = endRow === 0 ? 0 : lerp(GRIP_RADIUS, TOWEL_STRAP.thickness / 2, spread);
    const fold = FOLD_TILT * Math.sin(FOLD_COUNT * 2 * angle + row * 0.15);
    const normal = across.clone().multiplyScalar((Math.sin(angle) * halfThickness) / halfWidth + fold);
    normals.push(...normal.addScaledVector(facing, Math.cos(angle)).normalize().toArray());
    materials.push(MATERIAL_NAMES.indexOf(STRIPE_ROWS.includes(endRow) ? 'towelStripe' : 'towel'));
    return centre
      .clone()
      .addScaledVector(across, Math.sin(angle) * halfWidth)
      .addScaledVector(facing, Math.cos(angle) * halfThickness)
      .toArray();
  });
  return {
    positions: Float32Array.from(positions),
    normals: Float32Array.from(normals),
    openness: new Float32Array(materials.length).fill(1),
    materials: Uint8Array.from(materials),
    welds: Uint32Array.from(materials.keys()),
    indices: Uint32Array.from(indices),
    rimStart: indices.length,
  };
}

import { MathUtils, Vector3 } from 'three';
import type { Triple } from '../rig/bones';
import { CHAIR, DESK, type Props, WALL_NORMALS } from '../rig/props';

function getBoxDistance(point: Vector3, centre: Triple, halfSize: Triple): number {
  const x = Math.abs(point.x - centre[0]) - halfSize[0];
  const y = Math.abs(point.y - centre[1]) - halfSize[1];
  const z = Math.abs(point.z - centre[2]) - halfSize[2];
  return Math.hypot(Math.max(x, 0), Math.max(y, 0), Math.max(z, 0)) + Math.min(Math.max(x, y, z), 0);
}

/** Signed distance from `point` to the floor and to each rigid prop. A towel yields, so it has none. */
export function getSurfaceDistances(
  { chair, desk, wall }: Props,
  point: Vector3,
): [surface: string, distance: number][] {
  const distances: [string, number][] = [['floor', point.y]];
  if (wall) distances.push(['wall', point.dot(new Vector3(...WALL_NORMALS[wall.side])) + wall.distance]);
  if (desk) {
    const centre: Triple = [0, DESK.height - DESK.thickness / 2, desk.z + DESK.depth / 2];
    distances.push(['desk', getBoxDistance(point, centre, [DESK.halfWidth, DESK.thickness / 2, DESK.depth / 2])]);
  }
  if (chair) {
    const local = new Vector3(point.x, point.y, point.z - chair.z);
    local.applyAxisAngle(new Vector3(0, 1, 0), -MathUtils.degToRad(chair.yaw ?? 0));
    const halfSize: Triple = [CHAIR.seatHalfWidth, CHAIR.seatThickness / 2, CHAIR.seatHalfDepth];
    distances.push(
      ['seat', getBoxDistance(local, [0, CHAIR.seatHeight - CHAIR.seatThickness / 2, 0], halfSize)],
      ['backrest', getBoxDistance(local, CHAIR.backrestCentre, CHAIR.backrestHalfSize)],
    );
  }
  return distances;
}

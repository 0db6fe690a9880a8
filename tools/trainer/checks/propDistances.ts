import type { Matrix4, Vector3 } from 'three';
import type { Triple } from '../math/vector';
import { CHAIR, DESK_TOP_BOX, SEAT_BOX, getChairMatrix, getDeskMatrix, getWallPlane, type Props } from '../rig/props';
import { createRoundBox } from '../sculpting/shapes';

const seat = createRoundBox(...SEAT_BOX, 0);
const backrest = createRoundBox(CHAIR.backrestCentre, CHAIR.backrestHalfSize, 0);
const deskTop = createRoundBox(...DESK_TOP_BOX, 0);

function toPropSpace(point: Vector3, propMatrix: Matrix4): Triple {
  return point.clone().applyMatrix4(propMatrix.clone().invert()).toArray();
}

/** Signed distance from `point` to the floor and to each rigid prop. A towel yields, so it has none. */
export function getSurfaceDistances(
  { chair, desk, wall }: Props,
  point: Vector3,
): [surface: string, distance: number][] {
  const distances: [string, number][] = [['floor', point.y]];
  if (wall) distances.push(['wall', getWallPlane(wall).distanceToPoint(point)]);
  if (desk) distances.push(['desk', deskTop(...toPropSpace(point, getDeskMatrix(desk)))]);
  if (chair) {
    const localPoint = toPropSpace(point, getChairMatrix(chair));
    distances.push(['seat', seat(...localPoint)], ['backrest', backrest(...localPoint)]);
  }
  return distances;
}

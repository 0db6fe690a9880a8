import { Box3, Matrix4, Vector3 } from 'three';
import { lerp } from '../math/scalar';
import type { Triple } from '../math/vector';
import { CHAIR_BOUNDS, DESK_BOUNDS } from '../model/furniture';
import type { Frame } from '../rig/frame';
import { MAT_THICKNESS, getChairMatrix, getDeskMatrix, type Props } from '../rig/props';
import { poseSilhouette } from './bodyCapsules';

const CONTACT_HEIGHT = 0.06;
const MAT_MARGIN = 0.06;
const MAT_MIN_WIDTH = 0.6;
const MAT_MIN_LENGTH = 1;

/** The box around every part of the body that comes within `maximumHeight` of the floor in any frame. */
export function measureBody(frames: readonly Frame[], maximumHeight = Infinity): Box3 {
  const box = new Box3();
  for (const { start, end, radius } of frames.flatMap(({ skeleton }) => poseSilhouette(skeleton))) {
    for (const centre of [start, end]) {
      if (centre.y - radius < maximumHeight) box.union(new Box3(centre.clone(), centre.clone()).expandByScalar(radius));
    }
  }
  return box;
}

/** The mat covers every contact, and its longer side follows the longer side of their footprint. */
export function fitMat(frames: readonly Frame[]): Box3 {
  const footprint = measureBody(frames, CONTACT_HEIGHT).expandByScalar(MAT_MARGIN);
  const { x: width, z: depth } = footprint.getSize(new Vector3());
  const isLengthwise = depth > Math.max(width, MAT_MIN_WIDTH);
  const size = new Vector3(
    Math.max(width, isLengthwise ? MAT_MIN_WIDTH : MAT_MIN_LENGTH),
    MAT_THICKNESS,
    Math.max(depth, isLengthwise ? MAT_MIN_LENGTH : MAT_MIN_WIDTH),
  );
  return new Box3().setFromCenterAndSize(footprint.getCenter(new Vector3()).setY(-MAT_THICKNESS / 2), size);
}

/** Points on the vertical edges of a box, so that a frame which cuts the box still sees its sides. */
function sampleEdges({ minimum, maximum }: { minimum: Triple; maximum: Triple }, matrix = new Matrix4()): Vector3[] {
  return [minimum[0], maximum[0]].flatMap((x) =>
    [minimum[2], maximum[2]].flatMap((z) =>
      [0, 0.25, 0.5, 0.75, 1].map((height) =>
        new Vector3(x, lerp(minimum[1], maximum[1], height), z).applyMatrix4(matrix),
      ),
    ),
  );
}

/** Points around the chair, the desk and the mat. The wall has no edges to keep in the frame. */
export function outlineProps({ chair, desk }: Props, mat: Box3 | undefined): Vector3[] {
  const points: Vector3[] = [];
  if (chair) {
    const { minimum, maximum } = CHAIR_BOUNDS;
    const base = { minimum, maximum: [maximum[0], maximum[1] / 2, maximum[2]] } as const;
    const backrest = { minimum, maximum: [maximum[0], maximum[1], minimum[2] * 0.75] } as const;
    points.push(...[base, backrest].flatMap((bounds) => sampleEdges(bounds, getChairMatrix(chair))));
  }
  if (desk) points.push(...sampleEdges(DESK_BOUNDS, getDeskMatrix(desk)));
  if (mat) points.push(...sampleEdges({ minimum: mat.min.toArray(), maximum: mat.max.toArray() }));
  return points;
}

import { MathUtils } from 'three';
import { SIDES, type Side, type Skeleton, transformPoint } from '../rig/bones';
import { type Landmark, type Sphere, getLandmark } from '../rig/landmarks';
import { type Check, checkDistanceLimit } from './finding';
import { getSurfaceDistances } from './propDistances';

const MAX_SURFACE_DEPTH = 0.018;
/** The spheres overstate the body in places, and soft tissue compresses. */
const MAX_SELF_DEPTH = 0.032;
const SPHERES_PER_SEGMENT = 4;
/** In the space of the middle finger's tip bone. */
const FINGERTIP_OFFSET = [0, -0.036, 0] as const;
const FINGERTIP_RADIUS = 0.008;

const SEGMENTS = {
  head: ['head', 'head'],
  chest: ['upperBack', 'chest'],
  abdomen: ['waist', 'chest'],
  pelvis: ['buttocks', 'waist'],
  upperArm: ['shoulder', 'elbow'],
  forearm: ['elbow', 'wrist'],
  hand: ['wrist', 'knuckles'],
  thigh: ['thigh', 'knee'],
  shin: ['calf', 'ankle'],
  foot: ['heel', 'toes'],
} satisfies Record<string, [Landmark, Landmark]>;
type Segment = keyof typeof SEGMENTS;

const TRUNK_SEGMENTS: Segment[] = ['head', 'chest', 'abdomen', 'pelvis'];
const LEG_SEGMENTS: Segment[] = ['thigh', 'shin', 'foot'];
const LOWER_ARM_SEGMENTS: Segment[] = ['forearm', 'hand'];

interface Part {
  segment: Segment;
  side: Side;
  name: string;
  spheres: Sphere[];
}

function getParts(skeleton: Skeleton): Part[] {
  return SIDES.flatMap((side) =>
    (Object.keys(SEGMENTS) as Segment[]).map((segment) => {
      const start = getLandmark(skeleton, SEGMENTS[segment][0], side);
      const end = getLandmark(skeleton, SEGMENTS[segment][1], side);
      const spheres = Array.from({ length: SPHERES_PER_SEGMENT }, (_unused, index) => ({
        centre: start.centre.clone().lerp(end.centre, index / (SPHERES_PER_SEGMENT - 1)),
        radius: MathUtils.lerp(start.radius, end.radius, index / (SPHERES_PER_SEGMENT - 1)),
      }));
      if (segment === 'hand') {
        spheres.push({
          centre: transformPoint(skeleton[`middleTip${side}`], FINGERTIP_OFFSET),
          radius: FINGERTIP_RADIUS,
        });
      }
      return { segment, side, name: TRUNK_SEGMENTS.includes(segment) ? segment : `${segment}${side}`, spheres };
    }),
  );
}

/** False for neighbouring parts, whose spheres overlap in every pose. */
function canCollide(first: Part, second: Part): boolean {
  const isSameSide = first.side === second.side;
  if (LOWER_ARM_SEGMENTS.includes(first.segment)) {
    return !isSameSide || TRUNK_SEGMENTS.includes(second.segment) || LEG_SEGMENTS.includes(second.segment);
  }
  if (LEG_SEGMENTS.includes(first.segment)) {
    return second.segment === 'head' || (!isSameSide && LEG_SEGMENTS.includes(second.segment));
  }
  return false;
}

function getOverlap(first: Part, second: Part): number {
  let overlap = 0;
  for (const sphere of first.spheres) {
    for (const other of second.spheres) {
      overlap = Math.max(overlap, sphere.radius + other.radius - sphere.centre.distanceTo(other.centre));
    }
  }
  return overlap;
}

export const checkSurfacePenetration: Check = ({ props }, samples) =>
  samples.flatMap(({ skeleton, time }) =>
    getParts(skeleton).flatMap(({ name, spheres }) =>
      spheres.flatMap(({ centre, radius }) =>
        getSurfaceDistances(props, centre).flatMap(([surface, distance]) =>
          checkDistanceLimit(`${name} sinks into the ${surface}`, {
            distance: radius - distance,
            limit: MAX_SURFACE_DEPTH,
            time,
          }),
        ),
      ),
    ),
  );

export const checkSelfPenetration: Check = (_movement, samples) =>
  samples.flatMap(({ skeleton, time }) => {
    const parts = getParts(skeleton);
    return parts.flatMap((first) =>
      parts
        .filter((second) => canCollide(first, second))
        .flatMap((second) => {
          const subject = `${[first.name, second.name].sort().join(' and ')} intersect`;
          return checkDistanceLimit(subject, { distance: getOverlap(first, second), limit: MAX_SELF_DEPTH, time });
        }),
    );
  });

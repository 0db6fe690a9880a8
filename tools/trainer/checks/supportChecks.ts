import type { Vector3 } from 'three';
import { SIDES, type Skeleton } from '../rig/bones';
import { LANDMARK_NAMES, type Landmark, computeCentreOfMass, getLandmark } from '../rig/landmarks';
import type { Props } from '../rig/props';
import { type Check, type Finding, checkDistanceLimit } from './finding';
import { getSurfaceDistances } from './propDistances';

const SLIDING_LANDMARKS: Landmark[] = ['heel', 'ball', 'knee', 'elbow', 'wrist'];
const PLANTED_CLEARANCE = 0.004;
const MAX_SLIDE = 0.03;
/** A knee or an elbow rolls over the mat as it lifts. */
const MAX_ROLL = 0.055;
const SUPPORT_CLEARANCE = 0.02;
/** Contacts are points, so this stands for the width of a sole or a palm. */
const MAX_OVERHANG = 0.06;
/** Metres per second. A faster centre of mass is falling towards its next support, as it does in any step. */
const MAX_STATIC_SPEED = 0.05;
const DIRECTION_COUNT = 32;

export const checkSliding: Check = ({ allowsSliding }, samples) => {
  if (allowsSliding) return [];
  return SIDES.flatMap((side) =>
    SLIDING_LANDMARKS.flatMap((landmark) => {
      let touchdown: Vector3 | undefined;
      return samples.flatMap(({ skeleton, time }) => {
        const { centre, radius } = getLandmark(skeleton, landmark, side);

        touchdown = centre.y - radius < PLANTED_CLEARANCE ? (touchdown ?? centre) : undefined;
        const distance = touchdown ? Math.hypot(centre.x - touchdown.x, centre.z - touchdown.z) : 0;
        return checkDistanceLimit(`${landmark}${side} slides over the floor`, {
          distance,
          limit: landmark === 'knee' || landmark === 'elbow' ? MAX_ROLL : MAX_SLIDE,
          time,
        });
      });
    }),
  );
};

function getContacts(skeleton: Skeleton, props: Props): Vector3[] {
  return SIDES.flatMap((side) => LANDMARK_NAMES.map((name) => getLandmark(skeleton, name, side)))
    .filter(({ centre, radius }) =>
      getSurfaceDistances(props, centre).some(([, distance]) => distance - radius < SUPPORT_CLEARANCE),
    )
    .map(({ centre }) => centre);
}

/** Horizontal distance from `point` to the convex hull of `contacts`; negative inside it. */
function getOverhang(point: Vector3, contacts: Vector3[]): number {
  const overhangs = Array.from({ length: DIRECTION_COUNT }, (_unused, index) => {
    const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
    return Math.min(...contacts.map(({ x, z }) => (point.x - x) * Math.cos(angle) + (point.z - z) * Math.sin(angle)));
  });
  return Math.max(...overhangs);
}

export const checkBalance: Check = ({ isDynamic, props }, samples) => {
  if (isDynamic) return [];
  return samples.flatMap(({ skeleton, time }, index): Finding[] => {
    const contacts = getContacts(skeleton, props);
    if (contacts.length === 0)
      return [{ subject: 'the figure floats', detail: 'nothing touches a support', severity: 1, time }];
    const next = samples[index + 1];
    const centre = computeCentreOfMass(skeleton);
    if (!next || centre.distanceTo(computeCentreOfMass(next.skeleton)) > MAX_STATIC_SPEED * (next.time - time))
      return [];
    const distance = getOverhang(centre, contacts);
    return checkDistanceLimit('the centre of mass is outside the support', { distance, limit: MAX_OVERHANG, time });
  });
};

import type { Vector3 } from 'three';
import { SIDES } from '../rig/bones';
import { AXIAL_CHANNELS, LENGTH_CHANNELS, PINNED_CHANNELS } from '../rig/channels';
import type { Frame } from '../rig/frame';
import { LANDMARK_NAMES, computeCentreOfMass, getLandmark } from '../rig/landmarks';

function formatPoint(point: Vector3): string {
  return point
    .toArray()
    .map((value) => value.toFixed(3).padStart(6))
    .join(' ');
}

/** World positions of the landmarks, then the solved channels. */
export function describeFrame({ skeleton, values }: Frame): string {
  const landmarkLines = LANDMARK_NAMES.map(
    (name) =>
      name.padEnd(10) +
      SIDES.map((side) => `${side} ${formatPoint(getLandmark(skeleton, name, side).centre)}`).join('   '),
  );
  const trunk = AXIAL_CHANNELS.filter((name) => Math.abs(values[name]) > 0.001).map(
    (name) => `${name}: ${values[name].toFixed(LENGTH_CHANNELS.includes(name) ? 3 : 1)}`,
  );
  const limbLines = Object.values(PINNED_CHANNELS).flatMap((names) =>
    SIDES.map((side) => names.map((name) => `${name}${side}: ${Math.round(values[`${name}${side}`])}`).join(', ')),
  );
  return [
    ...landmarkLines,
    `centre of mass ${formatPoint(computeCentreOfMass(skeleton))}`,
    trunk.join(', '),
    ...limbLines,
  ].join('\n');
}

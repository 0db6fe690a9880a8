import { CHAIR, type ChairPlacement } from '../rig/props';

const BLEND_HEIGHT = 0.008;
/** Flattened vertices keep this share of their depth, which preserves their order in the depth buffer. */
const RESIDUAL_DEPTH = 0.02;
const MAX_SEAT_DEPTH = 0.06;

/** Presses vertices that lie below the floor or the seat onto it, as soft tissue flattens under weight. */
export function flattenContacts(positions: Float32Array, chair: ChairPlacement | undefined): void {
  const { seatHeight, seatHalfWidth, seatHalfDepth } = CHAIR;
  for (let offset = 0; offset < positions.length; offset += 3) {
    const height = positions[offset + 1]!;
    const isOverSeat =
      chair !== undefined &&
      height > seatHeight - MAX_SEAT_DEPTH &&
      Math.abs(positions[offset]!) < seatHalfWidth &&
      Math.abs(positions[offset + 2]! - chair.z) < seatHalfDepth;
    const plane = isOverSeat ? seatHeight : 0;
    const clearance = height - plane;
    if (clearance >= BLEND_HEIGHT) continue;
    const overlap = Math.max(BLEND_HEIGHT - Math.abs(clearance), 0);
    positions[offset + 1] = plane + Math.max(clearance, clearance * RESIDUAL_DEPTH) + overlap ** 2 / (4 * BLEND_HEIGHT);
  }
}

import type { Frame } from '../rig/frame';
import type { Movement } from '../rig/movement';

export interface Sample extends Frame {
  time: number;
}

export interface Finding {
  /** Of the findings that share a subject, only the most severe is reported. */
  subject: string;
  detail: string;
  severity: number;
  time?: number;
}

export type Check = (movement: Movement, samples: readonly Sample[]) => Finding[];

export function formatMillimetres(metres: number): string {
  return `${Math.round(metres * 1000)} mm`;
}

/** A finding when `distance` exceeds `limit`, and none otherwise. */
export function checkDistanceLimit(
  subject: string,
  { distance, limit, time }: { distance: number; limit: number; time: number },
): Finding[] {
  if (distance <= limit) return [];
  return [
    { subject, detail: `${formatMillimetres(distance)} (limit ${formatMillimetres(limit)})`, severity: distance, time },
  ];
}

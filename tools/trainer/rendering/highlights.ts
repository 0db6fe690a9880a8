import { Color } from 'three';
import * as scalar from '../math/scalar';
import { getLength, readTriple, type Triple } from '../math/vector';
import { MATERIAL_NAMES, type MaterialName } from '../model/materials';
import type { Side } from '../rig/bones';
import type { HighlightArea } from '../rig/movement';
import type { Layer } from './layer';

// An import is read through a getter on every use, which would dominate the per-vertex loops.
const { lerp, smoothstep } = scalar;

/** Ellipsoids on the left side of the bind pose. */
const AREAS: Record<HighlightArea, [centre: Triple, radii: Triple]> = {
  shoulders: [
    [0.15, 1.35, -0.02],
    [0.13, 0.11, 0.13],
  ],
  chest: [
    [0.08, 1.32, 0.06],
    [0.12, 0.07, 0.09],
  ],
  upperBack: [
    [0.03, 1.28, -0.11],
    [0.17, 0.14, 0.11],
  ],
  lowerBack: [
    [0, 1.06, -0.1],
    [0.19, 0.12, 0.11],
  ],
  abdomen: [
    [0, 1.07, 0.11],
    [0.17, 0.12, 0.11],
  ],
  obliques: [
    [0.125, 1.11, 0.015],
    [0.085, 0.135, 0.15],
  ],
  hipFlexors: [
    [0.11, 0.86, 0.08],
    [0.085, 0.13, 0.09],
  ],
  outerHips: [
    [0.17, 0.86, -0.01],
    [0.08, 0.14, 0.13],
  ],
  glutes: [
    [0.11, 0.865, -0.085],
    [0.12, 0.115, 0.125],
  ],
  quadriceps: [
    [0.125, 0.66, 0.075],
    [0.115, 0.19, 0.1],
  ],
  hamstrings: [
    [0.135, 0.67, -0.07],
    [0.12, 0.19, 0.1],
  ],
  innerThighs: [
    [0.05, 0.63, 0],
    [0.075, 0.15, 0.12],
  ],
  calves: [
    [0.15, 0.34, -0.055],
    [0.11, 0.15, 0.08],
  ],
  shins: [
    [0.152, 0.32, 0.04],
    [0.1, 0.16, 0.06],
  ],
};

/** A lighter shade of each garment. Skin has no entry, so it is never marked. */
const TINTS: Partial<Record<MaterialName, Color>> = {
  shirt: new Color('#98EFD3'),
  leggings: new Color('#7F9FD9'),
  stripe: new Color('#B4C7EE'),
};

/** The tint fades between these distances, where 1 is the ellipsoid's surface. */
const OUTER_DISTANCE = 1.1;
const INNER_DISTANCE = 0.35;

interface MarkedVertex {
  vertex: number;
  leftShare: number;
  coverage: number;
  base: Triple;
  tint: Triple;
}

/** Returns a function that tints the clothing over `areas` by each side's strength, from 0 to 1. */
export function createHighlighter(
  body: Layer,
  areas: readonly HighlightArea[],
): (strength: Record<Side, number>) => void {
  const marked: MarkedVertex[] = [];
  body.mesh.materials.forEach((material, vertex) => {
    const tint = TINTS[MATERIAL_NAMES[material]!];
    if (!tint) return;
    const [x, y, z] = readTriple(body.mesh.positions, vertex);
    const distances = areas.map((area) => {
      const [centre, radii] = AREAS[area];
      return getLength((Math.abs(x) - centre[0]) / radii[0], (y - centre[1]) / radii[1], (z - centre[2]) / radii[2]);
    });
    const coverage = smoothstep(OUTER_DISTANCE, INNER_DISTANCE, Math.min(...distances));
    if (coverage === 0) return;
    const base = readTriple(body.albedo, vertex);
    marked.push({ vertex, leftShare: smoothstep(-0.03, 0.03, x), coverage, base, tint: [tint.r, tint.g, tint.b] });
  });
  return (strength) => {
    for (const { vertex, leftShare, coverage, base, tint } of marked) {
      // Squared, because an even blend of linear albedo looks like a hard-edged patch.
      const opacity = (coverage * lerp(strength.R, strength.L, leftShare)) ** 2;
      for (let channel = 0; channel < 3; channel++) {
        body.albedo[vertex * 3 + channel] = lerp(base[channel]!, tint[channel]!, opacity);
      }
    }
  };
}

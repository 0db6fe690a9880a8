import type { Vector3 } from 'three';
import { clamp, smoothstep } from '../math/scalar';
import { addScaled, readTriple } from '../math/vector';
import type { Field } from '../sculpting/field';
import type { Capsule } from './bodyCapsules';
import type { Layer } from './layer';

const MIN_PENUMBRA = 0.008;
const PENUMBRA_PER_METRE = 0.24;
/** Below 1, so that a capsule which points at the light still has one closest point to a light ray. */
const RAY_ALIGNMENT = 0.92;
const GROUND_GAIN = 1.7;
const AMBIENT_PROBE_DISTANCES = [0.008, 0.025, 0.08, 0.2, 0.35];
const AMBIENT_PROBE_WEIGHT = 0.14;
/** A light ray starts this far above its surface, which would otherwise shadow it. */
const SHADOW_BIAS = 0.02;
const PROP_PENUMBRA_PER_METRE = 0.6;
const SHADOW_PROBE_DISTANCES = Array.from({ length: 28 }, (_unused, index) => 0.03 * 1.145 ** index);

export interface Shadowing {
  capsules: Capsule[];
  keyDirection: Vector3;
}

/** Branch-free `clamp(value, 0, 1)`; the inner loops below are bound by branch misprediction otherwise. */
const saturate = (value: number): number => (Math.abs(value) - Math.abs(value - 1) + 1) * 0.5;

function occludeAmbient({ positions, normals, visibleVertices, ambient }: Layer, capsule: Capsule, gain: number): void {
  const { x: startX, y: startY, z: startZ } = capsule.start;
  const axis = capsule.end.clone().sub(capsule.start);
  const { x: axisX, y: axisY, z: axisZ } = axis;
  const inverseSquaredLength = 1 / axis.lengthSq();
  const strength = gain * capsule.radius ** 2;
  for (let index = 0; index < visibleVertices.length; index++) {
    const vertex = visibleVertices[index]!;
    let x = startX - positions[vertex * 3]!;
    let y = startY - positions[vertex * 3 + 1]!;
    let z = startZ - positions[vertex * 3 + 2]!;
    const along = saturate(-(x * axisX + y * axisY + z * axisZ) * inverseSquaredLength);
    x += axisX * along;
    y += axisY * along;
    z += axisZ * along;
    const facing = x * normals[vertex * 3]! + y * normals[vertex * 3 + 1]! + z * normals[vertex * 3 + 2]!;
    if (facing <= 0) continue;
    const squaredDistance = x * x + y * y + z * z;
    const cubedDistance = squaredDistance * Math.sqrt(squaredDistance);
    ambient[vertex]! *= cubedDistance / (cubedDistance + strength * facing);
  }
}

function occludeKeyLight({ positions, visibleVertices, direct }: Layer, capsule: Capsule, keyDirection: Vector3): void {
  const { radius } = capsule;
  const { x: startX, y: startY, z: startZ } = capsule.start;
  const { x: keyX, y: keyY, z: keyZ } = keyDirection;
  const axis = capsule.end.clone().sub(capsule.start);
  const { x: axisX, y: axisY, z: axisZ } = axis;
  const axisDepth = axis.dot(keyDirection);
  // The closest point to a vertex's light ray lies at (vertex - start) · towardsClosest along the axis.
  const {
    x: closestX,
    y: closestY,
    z: closestZ,
  } = axis
    .clone()
    .addScaledVector(keyDirection, -axisDepth * RAY_ALIGNMENT)
    .divideScalar(axis.lengthSq() - axisDepth ** 2 * RAY_ALIGNMENT);
  for (let index = 0; index < visibleVertices.length; index++) {
    const vertex = visibleVertices[index]!;
    let x = startX - positions[vertex * 3]!;
    let y = startY - positions[vertex * 3 + 1]!;
    let z = startZ - positions[vertex * 3 + 2]!;
    const along = saturate(-(x * closestX + y * closestY + z * closestZ));
    x += axisX * along;
    y += axisY * along;
    z += axisZ * along;
    const depth = x * keyX + y * keyY + z * keyZ;
    const penumbra = MIN_PENUMBRA + depth * PENUMBRA_PER_METRE;
    const squaredMiss = x * x + y * y + z * z - depth * depth;
    if (squaredMiss >= (radius + penumbra) * (radius + penumbra) || depth <= 0) continue;
    const overlap = saturate(
      (radius + penumbra - Math.sqrt(Math.abs(squaredMiss))) / (penumbra + Math.min(penumbra, radius)),
    );
    direct[vertex]! *=
      1 - overlap * overlap * (3 - 2 * overlap) * saturate(radius / penumbra) * saturate(depth / radius);
  }
}

/** Ambient occlusion and soft shadow from the body's capsules: analytic, so free of noise and flicker. */
export function castBodyShadow(
  layer: Layer,
  { capsules, keyDirection }: Shadowing,
  receiver: 'figure' | 'ground',
): void {
  layer.ambient.set(layer.staticAmbient);
  layer.direct.set(layer.staticDirect);
  for (const capsule of capsules) {
    occludeAmbient(layer, capsule, receiver === 'ground' ? capsule.contactGain * GROUND_GAIN : 1);
    occludeKeyLight(layer, capsule, keyDirection);
  }
}

/** Darkens the visible vertices of a static layer by the static shapes in `field`. */
export function bakePropShadow(layer: Layer, field: Field, keyDirection: Vector3): void {
  const towardsKey = keyDirection.toArray();
  for (const vertex of layer.visibleVertices) {
    const point = readTriple(layer.positions, vertex);
    const normal = readTriple(layer.normals, vertex);
    const rayStart = addScaled(point, normal, SHADOW_BIAS);
    let occlusion = 0;
    for (const distance of AMBIENT_PROBE_DISTANCES) {
      occlusion += clamp(1 - field(...addScaled(point, normal, distance)) / distance) * AMBIENT_PROBE_WEIGHT;
    }
    let light = 1;
    for (const distance of SHADOW_PROBE_DISTANCES) {
      light = Math.min(
        light,
        0.5 + field(...addScaled(rayStart, towardsKey, distance)) / (distance * PROP_PENUMBRA_PER_METRE),
      );
    }
    layer.staticAmbient[vertex]! *= 1 - occlusion;
    layer.staticDirect[vertex]! *= smoothstep(0.1, 1, light);
  }
}

import { Vector3 } from 'three';
import * as scalar from '../math/scalar';
import type { Triple } from '../math/vector';
import { MATERIAL_NAMES, MATERIALS } from '../model/materials';
import type { Layer } from './layer';
import type { View } from './view';

// An import is read through a getter on every use, which would dominate the per-vertex loops.
const { clamp, lerp, smoothstep } = scalar;

/** Unit vectors towards each light and towards the eye. */
export interface Lights {
  key: Vector3;
  fill: Vector3;
  rim: Vector3;
  eye: Vector3;
}

const KEY_STRENGTH = 0.76;
const FILL_STRENGTH = 0.2;
const RIM_STRENGTH = 0.45;
const GROUND_AMBIENT = 0.33;
const SKY_AMBIENT = 0.45;
/** Diffuse light reaches this far past the terminator. */
const WRAP = 0.3;
const UNLIT_LEVEL = 1.3;
/** Linear values above this are compressed instead of clipped. */
const SHOULDER = 0.82;
const TABLE_STEPS_PER_UNIT = 4096;
const MATERIALS_BY_INDEX = MATERIAL_NAMES.map((name) => MATERIALS[name]);

// The peak stays below 255 so that the rasterizer's rounding cannot overflow a byte.
const SRGB_TABLE = Float32Array.from({ length: 2 * TABLE_STEPS_PER_UNIT }, (_unused, index) => {
  const linear = index / TABLE_STEPS_PER_UNIT;
  const value =
    linear > SHOULDER ? SHOULDER + (1 - SHOULDER) * Math.tanh((linear - SHOULDER) / (1 - SHOULDER)) : linear;
  return 254.4 * (value < 0.0031308 ? value * 12.92 : 1.055 * value ** (1 / 2.4) - 0.055);
});

function encodeSrgb(linear: number): number {
  return SRGB_TABLE[Math.min((linear * TABLE_STEPS_PER_UNIT) | 0, SRGB_TABLE.length - 1)]!;
}

/** The lights turn with the camera, so every azimuth is lit alike. */
export function createLights({ right, backward }: View): Lights {
  const ahead = new Vector3(-right.z, 0, right.x);
  const orient = ([x, y, z]: Triple) =>
    new Vector3(0, y, 0).addScaledVector(right, x).addScaledVector(ahead, z).normalize();
  return {
    key: orient([-0.62, 0.68, 0.56]),
    fill: orient([0.75, 0.1, 0.65]),
    rim: orient([0.72, 0.42, -0.6]),
    eye: backward,
  };
}

/** Lights the visible vertices with a warm key, a cool sky and fill, and a rim light. */
export function shadeLayer(layer: Layer, { key, fill, rim, eye }: Lights): void {
  const { normals, albedo, ambient, direct, colors, visibleVertices } = layer;
  const { materials } = layer.mesh;
  const halfway = key.clone().add(eye).normalize();
  for (let index = 0; index < visibleVertices.length; index++) {
    const vertex = visibleVertices[index]!;
    const offset = vertex * 3;
    const x = normals[offset]!;
    const y = normals[offset + 1]!;
    const z = normals[offset + 2]!;
    const { specular, shininess, scatter, sheen, unlit } = MATERIALS_BY_INDEX[materials[vertex]!]!;
    const openness = ambient[vertex]!;

    const wrapped = clamp((x * key.x + y * key.y + z * key.z + WRAP) / (1 + WRAP));
    const keyLight = wrapped * Math.sqrt(wrapped) * lerp(0.18 + 0.2 * scatter, 1, direct[vertex]!) * KEY_STRENGTH;
    const skyLight = lerp(GROUND_AMBIENT, SKY_AMBIENT, y * 0.5 + 0.5) * openness;
    const fillLight = clamp((x * fill.x + y * fill.y + z * fill.z + WRAP) / (1 + WRAP)) * FILL_STRENGTH * openness;
    const grazing = 1 - clamp(x * eye.x + y * eye.y + z * eye.z);
    const fresnel = grazing * grazing * sheen * openness;
    const rimLight = smoothstep(0.05, 0.8, x * rim.x + y * rim.y + z * rim.z) * fresnel * RIM_STRENGTH * openness;
    const alignment = clamp(x * halfway.x + y * halfway.y + z * halfway.z);
    const gloss = specular * direct[vertex]! * Math.exp(shininess * (alignment - 1)) + rimLight * 0.28 + fresnel * 0.02;
    const edgeLight = fresnel * 0.16 + rimLight * 0.9;
    const warmth = scatter * clamp(1 - keyLight - skyLight - fillLight);

    const red = keyLight * 1.04 + skyLight * 0.94 + fillLight * 0.95 + edgeLight + warmth * 0.26;
    const green = keyLight + skyLight + fillLight + edgeLight + warmth * 0.09;
    const blue = keyLight * 0.93 + skyLight * 1.1 + fillLight * 1.08 + edgeLight + warmth * 0.03;
    colors[offset] = encodeSrgb(albedo[offset]! * lerp(red, UNLIT_LEVEL, unlit) + gloss);
    colors[offset + 1] = encodeSrgb(albedo[offset + 1]! * lerp(green, UNLIT_LEVEL, unlit) + gloss);
    colors[offset + 2] = encodeSrgb(albedo[offset + 2]! * lerp(blue, UNLIT_LEVEL, unlit) + gloss * 1.05);
  }
}

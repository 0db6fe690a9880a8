import { Vector3 } from 'three';
import * as scalar from '../math/scalar';
import type { Triple } from '../math/vector';
import { MATERIALS, MATERIAL_NAMES, type Material } from '../model/materials';
import type { Layer } from './layer';
import * as srgb from './srgb';
import type { View } from './view';

// An import is read through a getter on every use, which would dominate the per-vertex loops.
const { clamp, lerp, smoothstep } = scalar;
const { encodeSrgb } = srgb;

/** Unit vectors towards each light and towards the eye. */
export interface Lights {
  key: Vector3;
  fill: Vector3;
  rim: Vector3;
  eye: Vector3;
}

/** `shadowed` is the share that remains in shadow, to which a fully scattering material adds `scattered`. */
const KEY_LIGHT = { direction: [-0.62, 0.68, 0.56], strength: 0.76, shadowed: 0.18, scattered: 0.2 } as const;
const FILL_LIGHT = { direction: [0.75, 0.1, 0.65], strength: 0.2 } as const;
/** It fades in between the two cosines. */
const RIM_LIGHT = { direction: [0.72, 0.42, -0.6], strength: 0.45, startCosine: 0.05, fullCosine: 0.8 } as const;
const AMBIENT_LIGHT = { ground: 0.33, sky: 0.45 };
/** Shares of the sheen and of the rim light that take the surface's colour, and that are reflected as gloss. */
const EDGE_DIFFUSE = { sheen: 0.16, rim: 0.9 };
const EDGE_GLOSS = { sheen: 0.02, rim: 0.28 };
/** The gain of each term in red, green and blue: a warm key and scatter, and a cool sky and fill. */
const CHANNEL_GAINS = [
  { key: 1.04, ambient: 0.94, fill: 0.95, scatter: 0.26, gloss: 1 },
  { key: 1, ambient: 1, fill: 1, scatter: 0.09, gloss: 1 },
  { key: 0.93, ambient: 1.1, fill: 1.08, scatter: 0.03, gloss: 1.05 },
];
/** Diffuse light reaches this far past the terminator. */
const WRAP = 0.3;
const UNLIT_LEVEL = 1.3;
const MATERIALS_BY_INDEX = MATERIAL_NAMES.map((name) => MATERIALS[name]);

/** The lights turn with the camera, so every azimuth is lit alike. */
export function createLights({ right, backward }: View): Lights {
  const towardsCamera = new Vector3(-right.z, 0, right.x);
  const toWorld = ([x, y, z]: Triple) =>
    new Vector3(0, y, 0).addScaledVector(right, x).addScaledVector(towardsCamera, z).normalize();
  return {
    key: toWorld(KEY_LIGHT.direction),
    fill: toWorld(FILL_LIGHT.direction),
    rim: toWorld(RIM_LIGHT.direction),
    eye: backward,
  };
}

function getCosine(normals: Float32Array, vertex: number, { x, y, z }: Vector3): number {
  return normals[vertex * 3]! * x + normals[vertex * 3 + 1]! * y + normals[vertex * 3 + 2]! * z;
}

function wrapDiffuse(cosine: number): number {
  return clamp((cosine + WRAP) / (1 + WRAP));
}

function getKeyLight(cosine: number, directShare: number, { scatter }: Material): number {
  const diffuse = wrapDiffuse(cosine);
  const shadowedShare = KEY_LIGHT.shadowed + KEY_LIGHT.scattered * scatter;
  return diffuse * Math.sqrt(diffuse) * lerp(shadowedShare, 1, directShare) * KEY_LIGHT.strength;
}

function getHemisphereLight(normalY: number): number {
  return lerp(AMBIENT_LIGHT.ground, AMBIENT_LIGHT.sky, (normalY + 1) / 2);
}

function getSheen(eyeCosine: number, { sheen }: Material): number {
  const grazing = 1 - clamp(eyeCosine);
  return grazing * grazing * sheen;
}

function getRimLight(cosine: number, sheen: number): number {
  return smoothstep(RIM_LIGHT.startCosine, RIM_LIGHT.fullCosine, cosine) * sheen * RIM_LIGHT.strength;
}

/** A spherical Gaussian, which approximates the Blinn-Phong highlight. */
function getSpecular(halfwayCosine: number, directShare: number, { specular, shininess }: Material): number {
  return specular * directShare * Math.exp(shininess * (clamp(halfwayCosine) - 1));
}

/** Writes the sRGB colour of each visible vertex to `layer.colors`. */
export function shadeLayer(layer: Layer, lights: Lights): void {
  const { normals, albedo, colors, visibleVertices, mesh } = layer;
  const halfway = lights.key.clone().add(lights.eye).normalize();
  for (let index = 0; index < visibleVertices.length; index++) {
    const vertex = visibleVertices[index]!;
    const material = MATERIALS_BY_INDEX[mesh.materials[vertex]!]!;
    const ambientShare = layer.ambient[vertex]!;
    const directShare = layer.direct[vertex]!;

    const key = getKeyLight(getCosine(normals, vertex, lights.key), directShare, material);
    const ambient = getHemisphereLight(normals[vertex * 3 + 1]!) * ambientShare;
    const fill = wrapDiffuse(getCosine(normals, vertex, lights.fill)) * FILL_LIGHT.strength * ambientShare;
    const scatter = material.scatter * clamp(1 - key - ambient - fill);
    const sheen = getSheen(getCosine(normals, vertex, lights.eye), material) * ambientShare;
    const rim = getRimLight(getCosine(normals, vertex, lights.rim), sheen) * ambientShare;
    const edge = sheen * EDGE_DIFFUSE.sheen + rim * EDGE_DIFFUSE.rim;
    const specular = getSpecular(getCosine(normals, vertex, halfway), directShare, material);
    const gloss = specular + rim * EDGE_GLOSS.rim + sheen * EDGE_GLOSS.sheen;

    for (let channel = 0; channel < 3; channel++) {
      const gain = CHANNEL_GAINS[channel]!;
      const offset = vertex * 3 + channel;
      const light = key * gain.key + ambient * gain.ambient + fill * gain.fill + edge + scatter * gain.scatter;
      colors[offset] = encodeSrgb(albedo[offset]! * lerp(light, UNLIT_LEVEL, material.unlit) + gloss * gain.gloss);
    }
  }
}

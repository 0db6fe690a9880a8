import { lerp } from '../math/scalar';
import { createGridSurface } from '../sculpting/surface';
import { bareHead, fromHeadSpace, headAndNeck } from './head';
import type { MaterialName } from './materials';
import type { Mesh } from './mesh';
import { MeshBuilder } from './meshBuilder';

/** A vertical slice of a decal in head space, for `progress` from 0 to 1 along +X. */
type Outline = (progress: number) => [x: number, lowerY: number, upperY: number];

interface Decal {
  material: MaterialName;
  /** Higher layers lie in front. */
  layer: number;
  outline: Outline;
  isMirrored: boolean;
}

const COLUMN_COUNT = 18;
const ROW_COUNT = 3;
const SKIN_CLEARANCE = 0.0004;
const LAYER_SPACING = 0.00025;
const PROJECTION_STEPS = 30;
const EYE = { innerX: 0.0165, width: 0.028, centreX: 0.0302 };

function getArch(progress: number): number {
  return Math.max(Math.sin(Math.PI * Math.min(progress, 1)), 0);
}

function getLowerLid(progress: number): number {
  return -0.006 + 0.0016 * progress - 0.0042 * getArch(progress ** 1.1) ** 0.8;
}

function getSmile(progress: number): number {
  return -0.0545 + 0.0052 * (2 * progress - 1) ** 2;
}

function createEyeDecals(closure: number): Decal[] {
  const getUpperLid = (progress: number) =>
    lerp(-0.006 + 0.0016 * progress + 0.0102 * getArch(progress ** 0.95) ** 0.7, getLowerLid(progress), closure);
  const createDisc =
    (centreX: number, centreY: number, radius: number): Outline =>
    (progress) => {
      const x = centreX + (2 * progress - 1) * radius;
      const halfHeight = radius * Math.sqrt(Math.max(1 - (2 * progress - 1) ** 2, 0));
      const lidProgress = (Math.abs(x) - EYE.innerX) / EYE.width;
      const upperLid = getUpperLid(lidProgress);
      const lowerY = Math.max(centreY - halfHeight, getLowerLid(lidProgress));
      return [x, Math.min(lowerY, upperLid), Math.min(centreY + halfHeight, upperLid)];
    };
  const sclera: Outline = (progress) => [
    EYE.innerX + progress * EYE.width,
    getLowerLid(progress),
    getUpperLid(progress),
  ];
  const lashes: Outline = (progress) => {
    const lidProgress = progress * 1.08;
    const y = getUpperLid(Math.min(lidProgress, 1)) + Math.max(lidProgress - 1, 0) * 0.022;
    return [EYE.innerX + lidProgress * EYE.width, y - 0.0005, y + 0.003 * getArch(progress ** 1.8) ** 0.6];
  };
  return [
    { material: 'sclera', layer: 0, outline: sclera, isMirrored: true },
    { material: 'iris', layer: 1, outline: createDisc(EYE.centreX, -0.0018, 0.0086), isMirrored: true },
    { material: 'lash', layer: 2, outline: createDisc(EYE.centreX, -0.0014, 0.005), isMirrored: true },
    { material: 'catchlight', layer: 3, outline: createDisc(0.0279, 0.0008, 0.0016), isMirrored: false },
    { material: 'catchlight', layer: 3, outline: createDisc(-0.0331, 0.0008, 0.0016), isMirrored: false },
    { material: 'lash', layer: 4, outline: lashes, isMirrored: true },
  ];
}

const brow: Outline = (progress) => {
  const y = 0.019 - 0.0018 * progress + 0.0042 * Math.sin(Math.PI * progress ** 1.15);
  const thickness = Math.sqrt(getArch(progress ** 0.6));
  return [0.0145 + progress * 0.036, y - 0.0024 * thickness, y + 0.002 * thickness];
};

const lips: Outline = (progress) => {
  const cupidsBow = 0.0011 * Math.exp(-(((progress - 0.5) / 0.07) ** 2));
  const y = getSmile(progress);
  return [
    (2 * progress - 1) * 0.0195,
    y - 0.0072 * getArch(progress) ** 0.8,
    y + 0.0042 * getArch(progress) - cupidsBow,
  ];
};

const mouthLine: Outline = (progress) => {
  const y = getSmile(progress * 1.1 - 0.05);
  const thickness = getArch(progress) ** 0.3;
  return [(2 * progress - 1) * 0.0215, y - 0.0007 * thickness, y + 0.0005 * thickness];
};

const STATIC_DECALS: Decal[] = [
  { material: 'brow', layer: 0, outline: brow, isMirrored: true },
  { material: 'lip', layer: 0, outline: lips, isMirrored: false },
  { material: 'mouth', layer: 1, outline: mouthLine, isMirrored: false },
];

function findSkinZ(x: number, y: number): number {
  let z = 0.12;
  for (let step = 0; step < PROJECTION_STEPS; step++) z -= bareHead(x, y, z) * 0.8;
  return z;
}

/** Eyes, brows and lips as thin strips on the skin. Every `eyeClosure` gives the same vertices in the same order. */
export function buildFace(eyeClosure: number): Mesh {
  const builder = new MeshBuilder();
  for (const { material, layer, outline, isMirrored } of [...createEyeDecals(eyeClosure), ...STATIC_DECALS]) {
    const surface = createGridSurface(COLUMN_COUNT, ROW_COUNT, (column, row) => {
      const [x, lowerY, upperY] = outline((1 - Math.cos((Math.PI * column) / COLUMN_COUNT)) / 2);
      const y = lerp(lowerY, Math.max(lowerY, upperY), row / ROW_COUNT);
      return fromHeadSpace([x, y, findSkinZ(x, y) + SKIN_CLEARANCE + layer * LAYER_SPACING]);
    });
    builder.addSurface(surface, { field: headAndNeck, material, isMirrored });
  }
  return builder.build();
}

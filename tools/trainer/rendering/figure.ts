import { Color } from 'three';
import { lerp, smoothstep } from '../math/scalar';
import { getLength, readTriple } from '../math/vector';
import type { Models } from '../model/buildModels';
import { MATERIAL_NAMES } from '../model/materials';
import type { Frame } from '../rig/frame';
import type { Movement } from '../rig/movement';
import { getBoneMatrix, transformRigidly } from '../skinning/boneTransforms';
import { flattenContacts } from '../skinning/flattenContacts';
import { Skinner } from '../skinning/skinner';
import { createHighlighter } from './highlights';
import { Layer } from './layer';

const BLUSH = new Color('#E4857A');

export interface Figure {
  layers: Layer[];
  applyFrame: (frame: Frame) => void;
}

function paintBlush({ mesh, albedo }: Layer): void {
  const color = new Color();
  mesh.materials.forEach((material, vertex) => {
    if (MATERIAL_NAMES[material] !== 'skin') return;
    const [x, y, z] = readTriple(mesh.positions, vertex);
    const cheek = smoothstep(0.03, 0, getLength(Math.abs(x) - 0.047, (y - 1.531) * 1.3, (z - 0.07) * 0.5));
    const nose = smoothstep(0.018, 0, getLength(x, y - 1.53, z - 0.106));
    color
      .fromArray(albedo, vertex * 3)
      .lerp(BLUSH, 0.5 * cheek + 0.3 * nose)
      .toArray(albedo, vertex * 3);
  });
}

export function createFigure(models: Models, { highlights, props }: Movement): Figure {
  const body = new Layer(models.body);
  const hair = new Layer(models.hair);
  const face = new Layer(models.face);
  const skinner = new Skinner(models.body, models.binding, body);
  const applyHighlights = createHighlighter(body, highlights);
  paintBlush(body);

  const applyFrame = ({ skeleton, bellyExpansion, eyeClosure, highlightStrength }: Frame) => {
    skinner.applyPose(skeleton, bellyExpansion, (positions) => flattenContacts(positions, props.chair));
    applyHighlights(highlightStrength);
    const headMatrix = getBoneMatrix(skeleton, 'head');
    transformRigidly(models.hair, headMatrix, hair);
    flattenContacts(hair.positions, undefined);
    const positions = models.face.positions.map((open, index) =>
      lerp(open, models.closedEyePositions[index]!, eyeClosure),
    );
    transformRigidly({ positions, normals: models.face.normals }, headMatrix, face);
  };
  return { layers: [face, hair, body], applyFrame };
}

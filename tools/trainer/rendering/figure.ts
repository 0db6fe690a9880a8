import { Color } from 'three';
import { smoothstep } from '../math/scalar';
import { getLength, readTriple } from '../math/vector';
import type { FigureModel } from '../model/buildModels';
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

export function createFigure(model: FigureModel, { highlights, props }: Movement): Figure {
  const body = new Layer(model.body);
  const hair = new Layer(model.hair);
  const face = new Layer(model.face);
  const skinner = new Skinner(model.body, model.binding, body);
  const applyHighlights = createHighlighter(body, highlights);
  paintBlush(body);

  const applyFrame = ({ skeleton, bellyExpansion, eyeClosure, highlightStrength }: Frame) => {
    skinner.applyPose(skeleton, bellyExpansion, (positions) => flattenContacts(positions, props.chair));
    applyHighlights(highlightStrength);
    const headMatrix = getBoneMatrix(skeleton, 'head');
    transformRigidly(model.hair, headMatrix, hair);
    flattenContacts(hair.positions, undefined);
    const positions = model.face.positions.map(
      (open, index) => open + (model.closedEyePositions[index]! - open) * eyeClosure,
    );
    transformRigidly({ positions, normals: model.face.normals }, headMatrix, face);
  };
  return { layers: [face, hair, body], applyFrame };
}

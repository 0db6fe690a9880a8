import { readTriple } from '../math/vector';
import { FINGERS } from '../rig/bones';
import { packBinding, type SkinBinding, type WeightFunction } from '../skinning/skinBinding';
import { getBellyShare, getLinearShare, weighBody, weighFinger, weighShoe } from '../skinning/skinWeights';
import { ARMS, createFingerPart } from './arms';
import { buildFace } from './face';
import { CHAIR_PARTS, DESK_PARTS } from './furniture';
import { HAIR, HAIR_TIE, HEAD } from './head';
import { LEGS, SHOES } from './legs';
import type { Mesh } from './mesh';
import { buildMesh, MeshBuilder, type Part } from './meshBuilder';
import { SHIRT } from './torso';

export interface FigureModel {
  body: Mesh;
  binding: SkinBinding;
  /** The hair and the face move rigidly with the head. */
  hair: Mesh;
  face: Mesh;
  closedEyePositions: Float32Array;
}

export interface Models {
  closeFigure: FigureModel;
  /** The same figure with fewer triangles, which looks alike in a wide shot and renders faster. */
  distantFigure: FigureModel;
  chair: Mesh;
  desk: Mesh;
}

const DISTANT_DETAIL = 0.5;

const BODY_PARTS: [Part, WeightFunction][] = [
  [SHIRT, weighBody],
  [LEGS, weighBody],
  [ARMS, weighBody],
  [HEAD, weighBody],
  [SHOES, weighShoe],
  ...FINGERS.map((finger): [Part, WeightFunction] => [createFingerPart(finger), (point) => weighFinger(finger, point)]),
];

/** `detail` is the share of each part's triangles to keep. */
async function buildFigure(detail: number): Promise<FigureModel> {
  const reduceDetail = (part: Part): Part => ({ ...part, triangleCount: Math.round(part.triangleCount * detail) });
  const builder = new MeshBuilder();
  const weightFunctions: WeightFunction[] = [];
  for (const [part, weigh] of BODY_PARTS) {
    await builder.addPart(reduceDetail(part));
    while (weightFunctions.length < builder.vertexCount) weightFunctions.push(weigh);
  }
  const body = builder.build();
  const vertices = weightFunctions.map((weigh, vertex) => {
    const point = readTriple(body.positions, body.welds[vertex]!);
    return { influences: weigh(point), linearShare: getLinearShare(point), bellyShare: getBellyShare(point) };
  });
  return {
    body,
    binding: packBinding(vertices),
    hair: await buildMesh([HAIR, HAIR_TIE].map(reduceDetail)),
    face: buildFace(0),
    closedEyePositions: buildFace(1).positions,
  };
}

export async function buildModels(): Promise<Models> {
  return {
    closeFigure: await buildFigure(1),
    distantFigure: await buildFigure(DISTANT_DETAIL),
    chair: await buildMesh(CHAIR_PARTS),
    desk: await buildMesh(DESK_PARTS),
  };
}

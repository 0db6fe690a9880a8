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

export interface Models {
  body: Mesh;
  binding: SkinBinding;
  /** The hair and the face move rigidly with the head. */
  hair: Mesh;
  face: Mesh;
  closedEyePositions: Float32Array;
  chair: Mesh;
  desk: Mesh;
}

const BODY_PARTS: [Part, WeightFunction][] = [
  [SHIRT, weighBody],
  [LEGS, weighBody],
  [ARMS, weighBody],
  [HEAD, weighBody],
  [SHOES, weighShoe],
  ...FINGERS.map((finger): [Part, WeightFunction] => [createFingerPart(finger), (point) => weighFinger(finger, point)]),
];

async function buildBody(): Promise<Pick<Models, 'body' | 'binding'>> {
  const builder = new MeshBuilder();
  const weightFunctions: WeightFunction[] = [];
  for (const [part, weigh] of BODY_PARTS) {
    await builder.addPart(part);
    while (weightFunctions.length < builder.vertexCount) weightFunctions.push(weigh);
  }
  const body = builder.build();
  const vertices = weightFunctions.map((weigh, vertex) => {
    const point = readTriple(body.positions, body.welds[vertex]!);
    return { influences: weigh(point), linearShare: getLinearShare(point), bellyShare: getBellyShare(point) };
  });
  return { body, binding: packBinding(vertices) };
}

export async function buildModels(): Promise<Models> {
  return {
    ...(await buildBody()),
    hair: await buildMesh([HAIR, HAIR_TIE]),
    face: buildFace(0),
    closedEyePositions: buildFace(1).positions,
    chair: await buildMesh(CHAIR_PARTS),
    desk: await buildMesh(DESK_PARTS),
  };
}

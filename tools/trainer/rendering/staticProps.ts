import { Matrix4, Vector3 } from 'three';
import type { Models } from '../model/buildModels';
import { CHAIR_PARTS, DESK_PARTS } from '../model/furniture';
import type { Mesh } from '../model/mesh';
import { buildMesh, type Part } from '../model/meshBuilder';
import { createStaticTowel } from '../model/towel';
import { getChairMatrix, getDeskMatrix, type Props } from '../rig/props';
import { uniteFields, type Field } from '../sculpting/field';
import { transformRigidly } from '../skinning/boneTransforms';
import { Layer } from './layer';

/** A prop that does not move but can hide the figure. */
export interface StaticProp {
  layer: Layer;
  /** In world space. */
  field: Field;
}

function placeProp(mesh: Mesh, parts: Part[], matrix: Matrix4): StaticProp {
  const layer = new Layer(mesh);
  transformRigidly(mesh, matrix, layer);
  const localField = uniteFields(parts.map(({ field }) => field));
  const worldToLocal = matrix.clone().invert();
  const point = new Vector3();
  const field: Field = (x, y, z) => {
    point.set(x, y, z).applyMatrix4(worldToLocal);
    return localField(point.x, point.y, point.z);
  };
  return { layer, field };
}

export async function createStaticProps(models: Models, { chair, desk, towel }: Props): Promise<StaticProp[]> {
  const props: StaticProp[] = [];
  if (chair) props.push(placeProp(models.chair, CHAIR_PARTS, getChairMatrix(chair)));
  if (desk) props.push(placeProp(models.desk, DESK_PARTS, getDeskMatrix(desk)));
  if (towel && towel.shape !== 'strap') {
    const parts = [createStaticTowel(towel)];
    props.push(placeProp(await buildMesh(parts), parts, new Matrix4()));
  }
  return props;
}

import { Vector3, type Box3 } from 'three';
import { getLength } from '../math/vector';
import { MAT_THICKNESS } from '../rig/props';
import type { Field } from '../sculpting/field';
import { createGridSurface } from '../sculpting/surface';
import type { Mesh } from './mesh';
import { MeshBuilder } from './meshBuilder';

const CORNER_RADIUS = 0.05;
const EDGE_RADIUS = 0.006;
const POINTS_PER_CORNER = 8;
/** The edge's profile from the floor up: [distance from the outline, depth below the top]. */
const EDGE_PROFILE = [
  [0, MAT_THICKNESS],
  [0, 0.006],
  [0.0018, 0.0018],
  [0.006, 0],
  [0.012, 0],
] as const;

/** A slab with rounded corners and a rounded upper edge that fills `box`. */
export function buildMat(box: Box3): Mesh {
  const centre = box.getCenter(new Vector3());
  const straightX = box.max.x - centre.x - CORNER_RADIUS;
  const straightZ = box.max.z - centre.z - CORNER_RADIUS;
  const field: Field = (x, y, z) => {
    const beyondX = Math.max(Math.abs(x - centre.x) - straightX, 0);
    const beyondZ = Math.max(Math.abs(z - centre.z) - straightZ, 0);
    const outward = Math.max(getLength(beyondX, beyondZ) - CORNER_RADIUS + EDGE_RADIUS, 0);
    return getLength(outward, Math.max(y - box.max.y + EDGE_RADIUS, 0)) - EDGE_RADIUS;
  };
  const surface = createGridSurface(4 * POINTS_PER_CORNER, EDGE_PROFILE.length, (column, row) => {
    const profile = EDGE_PROFILE[row];
    if (!profile) return [centre.x, box.max.y, centre.z];
    const corner = Math.floor(column / POINTS_PER_CORNER);
    const angle = ((corner + (column % POINTS_PER_CORNER) / (POINTS_PER_CORNER - 1)) * Math.PI) / 2;
    const diagonal = ((corner + 0.5) * Math.PI) / 2;
    const radius = CORNER_RADIUS - profile[0];
    return [
      centre.x + Math.sign(Math.sin(diagonal)) * straightX + Math.sin(angle) * radius,
      box.max.y - profile[1],
      centre.z + Math.sign(Math.cos(diagonal)) * straightZ + Math.cos(angle) * radius,
    ];
  });
  const builder = new MeshBuilder();
  builder.addSurface(surface, { field, material: 'mat' });
  return builder.build();
}

import { CHAIR, DESK, DESK_TOP_BOX, SEAT_BOX } from '../rig/props';
import { mirrorField, smoothMin, uniteFields, type Field } from '../sculpting/field';
import { createCone, createRoundBox } from '../sculpting/shapes';
import { padBounds } from '../sculpting/surfaceNets';
import type { Part } from './meshBuilder';

const seat = createRoundBox(...SEAT_BOX, 0.021);
const flatBackrest = createRoundBox(CHAIR.backrestCentre, CHAIR.backrestHalfSize, 0.012);
const backrest: Field = (x, y, z) => flatBackrest(x, y, z + (y - CHAIR.backrestCentre[1]) * 0.13 - x * x * 0.5);
const chairPanels = uniteFields([seat, backrest]);
const chairPosts = uniteFields([
  createCone([0.165, 0.385, 0.15, 0.019], [0.19, 0.008, 0.185, 0.012]),
  createCone([0.17, 0.39, -0.185, 0.018], [0.19, 0.008, -0.25, 0.012]),
  createCone([0.17, 0.39, -0.185, 0.018], [0.17, 0.79, -0.24, 0.012]),
]);
const chairApron = createRoundBox([0, 0.372, -0.015], [0.175, 0.018, 0.175], 0.008);
const chairFrame = mirrorField((x, y, z) => smoothMin(chairPosts(x, y, z), chairApron(x, y, z), 0.01));

export const CHAIR_BOUNDS = { minimum: [-0.22, 0, -0.27], maximum: [0.22, 0.84, 0.21] } as const;

/** The desk's origin is on the floor under the middle of its near edge. */
export const DESK_BOUNDS = {
  minimum: [-DESK.halfWidth, 0, 0],
  maximum: [DESK.halfWidth, DESK.height, DESK.depth],
} as const;

const DESK_LEG_INSET = 0.06;
const deskTop = createRoundBox(...DESK_TOP_BOX, 0.014);
const deskLegs = mirrorField(
  uniteFields(
    [DESK_LEG_INSET, DESK.depth - DESK_LEG_INSET].map((z) =>
      createCone(
        [DESK.halfWidth - DESK_LEG_INSET, DESK.height - DESK.thickness, z, 0.025],
        [DESK.halfWidth - DESK_LEG_INSET / 2, 0.01, z, 0.015],
      ),
    ),
  ),
);

export const CHAIR_PARTS: Part[] = [
  { field: chairPanels, material: 'paleWood', volume: padBounds(CHAIR_BOUNDS, 0.007), triangleCount: 7500 },
  {
    field: chairFrame,
    material: 'wood',
    occluder: chairPanels,
    volume: padBounds(CHAIR_BOUNDS, 0.006),
    triangleCount: 7500,
  },
];

export const DESK_PARTS: Part[] = [
  { field: deskTop, material: 'paleWood', volume: padBounds(DESK_BOUNDS, 0.009), triangleCount: 14000 },
  { field: deskLegs, material: 'wood', occluder: deskTop, volume: padBounds(DESK_BOUNDS, 0.008), triangleCount: 5000 },
];

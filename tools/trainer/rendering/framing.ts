import { Box3, Vector3 } from 'three';
import type { BoneName } from '../rig/bones';
import { sampleFrames, type Frame } from '../rig/frame';
import type { Camera, Framing, Movement } from '../rig/movement';
import { poseSilhouette, type BodyRegion } from './bodyCapsules';
import { fitMat, outlineProps } from './propLayout';
import { FRAME_EDGE, createView, projectSphere, type FrameBounds, type View } from './view';

export type CutEdge = 'top' | 'bottom' | null;

interface FramingRule {
  /** The only edge of the frame that may cut the figure. */
  cutEdge: CutEdge;
  /** Regions that always stay inside the frame. */
  subject: BodyRegion[];
  /** Regions that also stay inside the frame if they move. */
  subjectIfMoving: BodyRegion[];
}

const FRAMING_RULES: Record<Framing, FramingRule> = {
  fullBody: { cutEdge: null, subject: [], subjectIfMoving: [] },
  upperBody: { cutEdge: 'bottom', subject: ['head', 'chest', 'waist'], subjectIfMoving: ['arm', 'hand'] },
  headAndShoulders: { cutEdge: 'bottom', subject: ['head', 'chest'], subjectIfMoving: [] },
  hands: { cutEdge: 'bottom', subject: ['head', 'chest'], subjectIfMoving: ['hand'] },
  lowerBody: { cutEdge: 'top', subject: ['pelvis', 'thigh', 'lowerLeg'], subjectIfMoving: [] },
  lowerLegs: { cutEdge: 'top', subject: ['lowerLeg'], subjectIfMoving: [] },
};

const POSE_COUNT = 32;
const FIT_ITERATIONS = 6;
/** Keeps the first view of a flat subject from having no extent. */
const INITIAL_PADDING = 0.1;
/** Shares of the frame left empty at each side, and at the top and bottom. */
const SIDE_MARGIN = 0.045;
const VERTICAL_MARGIN = 0.06;
/** Metres of travel from which a part counts as moving; the `hands` framing exists for finger movements. */
const MIN_TRAVEL = 0.12;
const MIN_FINGER_TRAVEL = 0.025;
const TOWEL_END_RADIUS = 0.08;

export interface FramedSphere {
  bone?: BoneName;
  centre: Vector3;
  radius: number;
  isSubject: boolean;
}

export interface Shot {
  view: View;
  cutEdge: CutEdge;
  mat: Box3 | undefined;
  /** The poses that the view was fitted to. */
  frames: readonly Frame[];
}

/** Spheres along the silhouette in every frame, marked by whether the framing must keep them in view. */
export function outlineFigure(frames: readonly Frame[], framing: Framing): FramedSphere[] {
  const { cutEdge, subject, subjectIfMoving } = FRAMING_RULES[framing];
  const minimumTravel = framing === 'hands' ? MIN_FINGER_TRAVEL : MIN_TRAVEL;
  const poses = frames.map(({ skeleton }) => poseSilhouette(skeleton));
  return poses[0]!.flatMap(({ bone, region, radius }, index) => {
    const path = poses.map((capsules) => capsules[index]!);
    const travel = new Box3()
      .setFromPoints(path.map(({ end }) => end))
      .getSize(new Vector3())
      .length();
    const isSubject =
      !cutEdge || subject.includes(region) || (subjectIfMoving.includes(region) && travel > minimumTravel);
    return path.flatMap(({ start, end }) =>
      [start, start.clone().lerp(end, 0.5), end].map((centre) => ({ bone, centre, radius, isSubject })),
    );
  });
}

export function isInsideVertically({ top, bottom }: FrameBounds): boolean {
  return top > -FRAME_EDGE && bottom < FRAME_EDGE;
}

/** The subject, widened to whatever else is in view so that only `cutEdge` cuts anything. */
function measureContent(view: View, spheres: FramedSphere[], cutEdge: CutEdge): FrameBounds {
  const content = { left: Infinity, right: -Infinity, bottom: Infinity, top: -Infinity };
  for (const { centre, radius, isSubject } of spheres) {
    const bounds = projectSphere(view, centre, radius);
    if (isSubject || cutEdge !== 'top') content.top = Math.max(content.top, bounds.top);
    if (isSubject || cutEdge !== 'bottom') content.bottom = Math.min(content.bottom, bounds.bottom);
    if (!isSubject && !isInsideVertically(bounds)) continue;
    content.left = Math.min(content.left, bounds.left);
    content.right = Math.max(content.right, bounds.right);
  }
  return content;
}

function fitView(camera: Camera, spheres: FramedSphere[], cutEdge: CutEdge): View {
  const subjectBox = new Box3().setFromPoints(spheres.filter(({ isSubject }) => isSubject).map(({ centre }) => centre));
  const target = subjectBox.getCenter(new Vector3());
  let view = createView(camera, target, subjectBox.max.y - subjectBox.min.y + INITIAL_PADDING);
  for (let iteration = 0; iteration < FIT_ITERATIONS; iteration++) {
    const { left, right, bottom, top } = measureContent(view, spheres, cutEdge);
    const scale = Math.max((right - left) / (1 - 2 * SIDE_MARGIN), (top - bottom) / (1 - 2 * VERTICAL_MARGIN));
    const reach = scale * (FRAME_EDGE - VERTICAL_MARGIN);
    const centreY = cutEdge === 'bottom' ? top - reach : cutEdge === 'top' ? bottom + reach : (top + bottom) / 2;
    target
      .addScaledVector(view.right, ((left + right) / 2) * view.extent)
      .addScaledVector(view.up, centreY * view.extent);
    view = createView(camera, target, view.extent * scale);
  }
  return view;
}

/** Fits one fixed view to `frames` and the props. A close framing that cuts nothing falls back to the whole figure. */
export function fitShot(movement: Movement, frames: readonly Frame[] = sampleFrames(movement, POSE_COUNT)): Shot {
  const { camera, props } = movement;
  const mat = props.mat ? fitMat(frames) : undefined;
  const fitFraming = (framing: Framing): Shot => {
    const { cutEdge } = FRAMING_RULES[framing];
    const figure = outlineFigure(frames, framing);
    const furniture = outlineProps(props, mat).map((centre) => ({ centre, radius: 0, isSubject: !cutEdge }));
    const towel = frames.flatMap(({ towelPoints }) =>
      towelPoints.map((centre) => ({ centre, radius: TOWEL_END_RADIUS, isSubject: !cutEdge })),
    );
    const view = fitView(camera, [...figure, ...furniture, ...towel], cutEdge);
    const cutsFigure = figure.some(({ centre, radius }) => {
      const { top, bottom } = projectSphere(view, centre, radius);
      return top > FRAME_EDGE || bottom < -FRAME_EDGE;
    });
    return cutEdge && !cutsFigure ? fitFraming('fullBody') : { view, cutEdge, mat, frames };
  };
  return fitFraming(camera.framing ?? 'fullBody');
}

import { traceBody, traceSilhouette } from './bodyPaths';
import { FLOOR_Y, formatPoint } from './point';
import type { Pose } from './pose';

/** SVG path data that explains a technique and does not move. */
export type Hints = {
  /** A filled arrow along the path of the movement. */
  arc?: string;
  /** The dashed outline of the strike that a feint does not throw. */
  ghost?: string;
  /** The opponent's limb that a defence answers. */
  attack?: string;
};

export type Frame = {
  pose: Pose;
  hints: Hints;
  hintOpacity: number;
  opponent: Pose | null;
  opponentOpacity: number;
};

export type LayerName =
  | 'shadow'
  | 'opponent'
  | 'attack'
  | 'ghost'
  | 'leadLimbs'
  | 'leadGear'
  | 'leadTrim'
  | 'torso'
  | 'hair'
  | 'rearLeg'
  | 'rearShorts'
  | 'rearShortsTrim'
  | 'rearArm'
  | 'rearGlove'
  | 'rearGloveTrim'
  | 'arc';

type LayerPath = { d: string; opacity: number };
export type FramePaths = Record<LayerName, LayerPath>;

/** Path data that draws nothing. */
const EMPTY_PATH = 'M0 0';
const SHADOW_RADIUS = 54;

function traceShadow(centerX: number): string {
  'worklet';
  const left = formatPoint([centerX - SHADOW_RADIUS, FLOOR_Y]);
  const right = formatPoint([centerX + SHADOW_RADIUS, FLOOR_Y]);
  return `M${left}A${SHADOW_RADIUS} 4 0 0 1 ${right}A${SHADOW_RADIUS} 4 0 0 1 ${left}Z`;
}

function createLayerPath(d: string | undefined, opacity = 1): LayerPath {
  'worklet';
  return d === undefined ? { d: EMPTY_PATH, opacity: 0 } : { d, opacity };
}

/** The only geometry of a figure: the still, the animation and the figure sheet all call it. */
export function traceFrame(frame: Frame): FramePaths {
  'worklet';
  const { leadArm, leadLeg, rearArm, rearLeg, ...body } = traceBody(frame.pose);
  const opponent = frame.opponent ? traceSilhouette(frame.opponent) : undefined;
  return {
    shadow: createLayerPath(traceShadow(frame.pose.hip[0])),
    opponent: createLayerPath(opponent, frame.opponentOpacity),
    attack: createLayerPath(frame.hints.attack, frame.hintOpacity),
    ghost: createLayerPath(frame.hints.ghost, frame.hintOpacity),
    leadLimbs: createLayerPath(leadArm.skin + leadLeg.skin),
    leadGear: createLayerPath(leadArm.gear + leadLeg.gear),
    leadTrim: createLayerPath(leadArm.trim + leadLeg.trim),
    torso: createLayerPath(body.torso),
    hair: createLayerPath(body.hair),
    rearLeg: createLayerPath(rearLeg.skin),
    rearShorts: createLayerPath(rearLeg.gear + body.shortsSeat),
    rearShortsTrim: createLayerPath(rearLeg.trim + body.waistband),
    rearArm: createLayerPath(rearArm.skin),
    rearGlove: createLayerPath(rearArm.gear),
    rearGloveTrim: createLayerPath(rearArm.trim),
    arc: createLayerPath(frame.hints.arc, frame.hintOpacity),
  };
}

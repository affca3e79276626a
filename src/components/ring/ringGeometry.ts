import { getGestationFraction } from '@/models/gestation';

export const RING_WIDTH = 280;
export const RING_HEIGHT = 214;
export const RING_CENTER_Y = 114;
export const RING_RADIUS = 100;

/** The horseshoe opens downwards: angles run clockwise from the lower left to the lower right. */
const START_ANGLE = 0.75 * Math.PI;
const SWEEP_ANGLE = 1.5 * Math.PI;

export const RING_LENGTH = RING_RADIUS * SWEEP_ANGLE;

interface Point {
  readonly x: number;
  readonly y: number;
}

/** Returns the point at `fraction` (0 to 1) along a horseshoe of `radius`. */
export function getRingPoint(fraction: number, radius: number): Point {
  'worklet';
  const angle = START_ANGLE + fraction * SWEEP_ANGLE;
  return {
    x: RING_WIDTH / 2 + radius * Math.cos(angle),
    y: RING_CENTER_Y + radius * Math.sin(angle),
  };
}

export function getDayPoint(gestationDay: number, radiusOffset = 0): Point {
  return getRingPoint(getGestationFraction(gestationDay), RING_RADIUS + radiusOffset);
}

export function buildArcPath(startDay: number, endDay: number): string {
  const start = getDayPoint(startDay);
  const end = getDayPoint(endDay);
  const arcAngle = (getGestationFraction(endDay) - getGestationFraction(startDay)) * SWEEP_ANGLE;
  const largeArcFlag = arcAngle > Math.PI ? 1 : 0;
  return `M${start.x} ${start.y}A${RING_RADIUS} ${RING_RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

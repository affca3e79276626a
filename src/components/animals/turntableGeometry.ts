export const LAYER_COUNT = 14;

const TOY_THICKNESS = 26;
const ROTATION_STEP_DEGREES = 45;

/** Keeps the layers overlapping, so that the toy has a solid edge at 90°. */
const MIN_SCALE = 0.08;

interface LayerProjection {
  readonly translateX: number;
  readonly scaleX: number;
}

/**
 * Projects one flat layer of the toy. At every angle, `layerIndex` 0 is the farthest layer and
 * `LAYER_COUNT` is the painted face, so the drawing order never changes.
 */
export function projectLayer(angleDegrees: number, layerIndex: number): LayerProjection {
  'worklet';
  const angleRadians = (angleDegrees * Math.PI) / 180;
  const cosine = Math.cos(angleRadians);
  const sideSign = cosine < 0 ? -1 : 1;
  const depth = (layerIndex / LAYER_COUNT - 0.5) * TOY_THICKNESS;
  return {
    translateX: sideSign * depth * Math.sin(angleRadians),
    scaleX: sideSign * Math.max(MIN_SCALE, Math.abs(cosine)),
  };
}

/** Returns the next multiple of 45° from `angleDegrees` in `direction`. */
export function getNextStepAngle(angleDegrees: number, direction: 1 | -1): number {
  const stepCount = angleDegrees / ROTATION_STEP_DEGREES;
  const currentStep = direction === 1 ? Math.floor(stepCount) : Math.ceil(stepCount);
  return (currentStep + direction) * ROTATION_STEP_DEGREES;
}

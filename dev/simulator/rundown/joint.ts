/** The usual standard deviation of a joint's slope, relative to the slope. */
export const SLOPE_DEVIATION = 0.05;

/** A linear part of a joint's torque-angle characteristic. */
export interface JointSegment {
  angle: number;
  torqueRise: number;
}

/** A fastener and its parts. Torques are true N·m, and angles count from the start of rotation. */
export interface Joint {
  /** The torque before the head seats. */
  dragTorque: number;
  seatAngle: number;
  /** From seating to the joint's nominal torque. */
  segments: JointSegment[];
}

/** A joint's nominal values, and their scatter from one fastener to the next. */
export interface JointDesign extends Joint {
  seatAngleDeviation: number;
  /** Scales the usual scatter of the slope and of the shut-off point. At most 1. */
  scatterScale: number;
}

export function getNominalTorque(joint: Joint): number {
  return joint.segments.reduce((torque, { torqueRise }) => torque + torqueRise, joint.dragTorque);
}

export function scaleSlope<Scaled extends Joint>(joint: Scaled, factor: number): Scaled {
  const segments = joint.segments.map(segment => ({ ...segment, angle: segment.angle / factor }));
  return { ...joint, segments };
}

/** Draws one fastener. `drawDeviate` returns standard normal values. */
export function sampleJoint(design: JointDesign, drawDeviate: () => number): Joint {
  const { seatAngleDeviation, scatterScale, ...joint } = design;
  const seatAngle = joint.seatAngle + seatAngleDeviation * drawDeviate();
  return scaleSlope({ ...joint, seatAngle }, 1 + scatterScale * SLOPE_DEVIATION * drawDeviate());
}

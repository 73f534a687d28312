import type { Joint } from './joint';

/** Half the width of the snug knee, as a share of the first segment. */
const KNEE_SHARE = 0.18;
const KNEE_LINE_COUNT = 10;
const YIELD_TORQUE_RATIO = 1.4;
const YIELD_SLOPE_RATIO = 0.1;

interface Line {
  startAngle: number;
  endAngle: number;
  startTorque: number;
  slope: number;
}

/** The torque that a tool measures on a joint, as a piecewise linear function of the angle. */
export class TorqueProfile {
  readonly dragTorque: number;
  private readonly lines: Line[] = [];
  private endAngle: number;
  private endTorque: number;

  /** `gain` is the measured torque divided by the true torque. */
  constructor({ dragTorque, seatAngle, segments }: Joint, gain: number) {
    const kneeAngle = (segments[0]?.angle ?? 0) * KNEE_SHARE;
    this.dragTorque = dragTorque * gain;
    this.endAngle = seatAngle - kneeAngle;
    this.endTorque = this.dragTorque;
    segments.forEach(({ angle, torqueRise }, index) => {
      const slope = (torqueRise * gain) / angle;
      if (index === 0) {
        this.appendKnee(2 * kneeAngle, slope);
      }
      this.appendLine(index === 0 ? angle - kneeAngle : angle, slope);
    });
    this.appendYield();
  }

  getTorque(angle: number): number {
    const line = this.lines.find(({ endAngle }) => angle <= endAngle);
    return line && angle > line.startAngle ? getLineTorque(line, angle) : this.dragTorque;
  }

  getPeakTorque(startAngle: number, endAngle: number): number {
    const cornerTorques = this.lines
      .filter(line => line.startAngle > startAngle && line.startAngle < endAngle)
      .map(line => line.startTorque);
    return Math.max(this.getTorque(startAngle), this.getTorque(endAngle), ...cornerTorques);
  }

  /** Returns the first angle from `startAngle` at which `torque` is reached, or Infinity. */
  findAngle(torque: number, startAngle: number): number {
    if (this.getTorque(startAngle) >= torque) {
      return startAngle;
    }
    const crossing = this.lines.find(
      line =>
        line.endAngle > startAngle &&
        line.slope > 0 &&
        getLineTorque(line, line.endAngle) >= torque,
    );
    return crossing
      ? crossing.startAngle + (torque - crossing.startTorque) / crossing.slope
      : Infinity;
  }

  private appendKnee(angle: number, finalSlope: number): void {
    for (let index = 0; index < KNEE_LINE_COUNT; index++) {
      this.appendLine(angle / KNEE_LINE_COUNT, (finalSlope * (index + 0.5)) / KNEE_LINE_COUNT);
    }
  }

  /** An intact joint stays elastic up to its yield torque. A stripped one stays flat. */
  private appendYield(): void {
    const slope = Math.max(0, this.lines.at(-1)?.slope ?? 0);
    if (slope > 0) {
      this.appendLine((this.endTorque * (YIELD_TORQUE_RATIO - 1)) / slope, slope);
    }
    this.appendLine(Infinity, slope * YIELD_SLOPE_RATIO);
  }

  private appendLine(angle: number, slope: number): void {
    const { endAngle: startAngle, endTorque: startTorque } = this;
    this.endAngle += angle;
    this.endTorque += angle * slope;
    this.lines.push({ startAngle, endAngle: this.endAngle, startTorque, slope });
  }
}

function getLineTorque(line: Line, angle: number): number {
  return line.startTorque + line.slope * (angle - line.startAngle);
}

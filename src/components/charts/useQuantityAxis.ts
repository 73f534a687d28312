import { scaleLinear } from 'd3-scale';

import type { ValueRange } from '@/domain/analysis/histogram';
import type { MeasuredQuantity } from '@/domain/results/limits';
import { NM_PER_UNIT, TORQUE_FRACTION_DIGITS } from '@/domain/units';
import { useFormatters } from '@/hooks/useFormatters';

const DEFAULT_TICK_COUNT = 4;

/** All values are in N·m or degrees. */
interface QuantityAxis {
  /** Values within `domain` that are round numbers in the user's unit. */
  listTicks(domain: ValueRange, approximateCount?: number): number[];
  formatTick(value: number): string;
}

export function useQuantityAxis(quantity: MeasuredQuantity): QuantityAxis {
  const { formatAngle, formatTorque, torqueUnit } = useFormatters();
  const isTorque = quantity === 'torque';
  const unitSize = isTorque ? NM_PER_UNIT[torqueUnit] : 1;
  const minTickStep = isTorque ? 10 ** -TORQUE_FRACTION_DIGITS[torqueUnit] : 1;

  return {
    listTicks([low, high], approximateCount = DEFAULT_TICK_COUNT) {
      const tickCount = Math.min(approximateCount, (high - low) / unitSize / minTickStep);
      const ticks = scaleLinear()
        .domain([low / unitSize, high / unitSize])
        .ticks(tickCount);
      return ticks.map(tick => tick * unitSize);
    },
    formatTick: isTorque ? formatTorque : formatAngle,
  };
}

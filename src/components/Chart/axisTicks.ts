import { scaleLinear } from 'd3-scale';
import type { Formatter } from '../../i18n/Formatter';

export interface AxisTick {
    /** In the metric unit of the data. */
    value: number;
    text: string;
}

interface Options {
    /** Ticks fall on round multiples of the display unit, which has this size. */
    unitSize: number;
    approximateCount: number;
    /** Extends the first and last tick to enclose the data. */
    enclose: boolean;
}

export function createAxisTicks(
    formatter: Formatter,
    [min, max]: [number, number],
    { unitSize, approximateCount, enclose }: Options,
): AxisTick[] {
    const scale = scaleLinear().domain([min / unitSize, max / unitSize]);
    const ticks = (enclose ? scale.nice(approximateCount) : scale).ticks(approximateCount);
    const step = ticks.length > 1 ? ticks[1] - ticks[0] : 1;
    const fractionDigits = Math.max(0, -Math.floor(Math.log10(step) + 1e-6));
    return ticks.map((tick) => ({
        value: tick * unitSize,
        text: formatter.formatNumber(tick, fractionDigits),
    }));
}

/** The range of `values`, at least `minSpan` wide so that noise does not fill the chart. */
export function getValueRange(values: number[], minSpan: number): [number, number] {
    const max = Math.max(...values);
    return [Math.min(...values, max - minSpan), max];
}

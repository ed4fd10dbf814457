export function clamp(value: number, minimum: number, maximum: number): number {
    return Math.min(maximum, Math.max(minimum, value));
}

export function interpolate(from: number, to: number, fraction: number): number {
    return from + (to - from) * fraction;
}

/** One step of an exponential moving average over irregularly spaced samples. */
export function smoothValue(
    previous: number,
    sample: number,
    elapsedS: number,
    timeConstantS: number,
): number {
    return interpolate(sample, previous, Math.exp(-elapsedS / timeConstantS));
}

/** Returns the last index whose element is at most `value`, or 0 if there is none. */
export function findFloorIndex(sortedValues: ArrayLike<number>, value: number): number {
    let low = 0;
    let high = sortedValues.length - 1;
    while (low < high) {
        const middle = (low + high + 1) >> 1;
        if (sortedValues[middle] <= value) low = middle;
        else high = middle - 1;
    }
    return low;
}

/** Replaces Arabic-Indic and Persian digits; both Unicode ranges start at a multiple of 16. */
export function toAsciiDigits(text: string): string {
    return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

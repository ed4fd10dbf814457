import type { TFunction } from 'i18next';
import { getCompassPoint } from '../geo/heading';
import { toAsciiDigits } from '../geo/numbers';
import { type LatLon, normalizeBearing } from '../geo/sphere';
import { BYTES_PER_MB, type UnitSystem } from '../model/settings';
import type en from './locales/en.json';

/** A formatted figure. `value` and `unit` are for layouts that style them separately. */
export interface Quantity {
    value: string;
    unit: string;
    text: string;
}

/** `size` is the unit's magnitude in the metric unit that the app stores. */
export interface Unit {
    key: keyof typeof en.unit;
    size: number;
}

interface FormatterOptions {
    locale: string;
    units: UnitSystem;
    uses24HourClock: boolean | null;
}

const UNITS = {
    metric: {
        length: { key: 'm', size: 1 },
        distance: { key: 'km', size: 1000 },
        speed: { key: 'kmh', size: 1 / 3.6 },
        pressure: { key: 'hpa', size: 1 },
        precipitation: { key: 'mm', size: 1 },
    },
    imperial: {
        length: { key: 'ft', size: 0.3048 },
        distance: { key: 'mi', size: 1609.344 },
        speed: { key: 'mph', size: 0.44704 },
        pressure: { key: 'inhg', size: 33.8639 },
        precipitation: { key: 'in', size: 25.4 },
    },
} as const satisfies Record<UnitSystem, Record<string, Unit>>;

const DATE_STYLES = {
    short: { day: 'numeric', month: 'short', year: 'numeric' },
    long: { day: 'numeric', month: 'long', year: 'numeric' },
    full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
    day: { weekday: 'short', day: 'numeric', month: 'short' },
    dayOfMonth: { day: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Formats every figure that the app shows, in one locale and one unit system. */
export class Formatter {
    readonly units: Record<keyof typeof UNITS.metric, Unit>;
    private readonly isImperial: boolean;
    // Constructing an Intl formatter costs milliseconds on Hermes.
    private readonly numberFormats = new Map<number, Intl.NumberFormat>();
    private readonly dateFormats = new Map<string, Intl.DateTimeFormat>();

    constructor(
        private readonly t: TFunction,
        private readonly options: FormatterOptions,
    ) {
        this.units = UNITS[options.units];
        this.isImperial = options.units === 'imperial';
    }

    formatNumber(value: number, fractionDigits = 0): string {
        const format =
            this.numberFormats.get(fractionDigits) ??
            new Intl.NumberFormat(this.options.locale, {
                minimumFractionDigits: fractionDigits,
                maximumFractionDigits: fractionDigits,
            });
        this.numberFormats.set(fractionDigits, format);
        const roundsToZero = Math.abs(value) < 0.5 / 10 ** fractionDigits;
        return toAsciiDigits(format.format(roundsToZero ? 0 : value));
    }

    formatQuantity(value: number, { key, size }: Unit, fractionDigits = 0): Quantity {
        return this.joinUnit(this.formatNumber(value / size, fractionDigits), key);
    }

    /** Heights and short lengths: metres or feet at any magnitude. */
    formatLength(lengthM: number): Quantity {
        return this.formatQuantity(lengthM, this.units.length);
    }

    formatDistance(distanceM: number, { isPrecise = false } = {}): Quantity {
        if (distanceM / this.units.length.size < 999.5) return this.formatLength(distanceM);
        const magnitude = distanceM / this.units.distance.size;
        const fractionDigits = isPrecise || magnitude < 0.995 ? 2 : magnitude < 99.95 ? 1 : 0;
        return this.formatQuantity(distanceM, this.units.distance, fractionDigits);
    }

    formatSpeed(speedMps: number): Quantity {
        return this.formatQuantity(speedMps, this.units.speed, 1);
    }

    formatWindSpeed(speedMps: number): Quantity {
        return this.formatQuantity(speedMps, this.units.speed);
    }

    formatPressure(pressureHpa: number): Quantity {
        return this.formatQuantity(pressureHpa, this.units.pressure, this.isImperial ? 2 : 0);
    }

    formatPrecipitation(depthMm: number): Quantity {
        return this.formatQuantity(depthMm, this.units.precipitation, this.isImperial ? 2 : 1);
    }

    formatTemperature(celsius: number): Quantity {
        const value = this.formatNumber(this.isImperial ? celsius * 1.8 + 32 : celsius);
        return {
            ...this.joinUnit(value, this.isImperial ? 'fahrenheit' : 'celsius'),
            text: `${value}°`,
        };
    }

    formatPercent(percent: number): Quantity {
        return this.joinUnit(this.formatNumber(percent), 'percent');
    }

    formatBytes(bytes: number): Quantity {
        const megabytes = bytes / BYTES_PER_MB;
        if (megabytes >= 1024) return this.joinUnit(this.formatNumber(megabytes / 1024, 1), 'gb');
        return this.joinUnit(
            this.formatNumber(megabytes, bytes > 0 && megabytes < 10 ? 1 : 0),
            'mb',
        );
    }

    /** `h:mm`. */
    formatDuration(durationS: number): Quantity {
        const minutes = Math.round(durationS / 60);
        return this.joinUnit(`${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`, 'h');
    }

    /** `h:mm:ss`. */
    formatStopwatch(durationS: number): string {
        const seconds = Math.floor(durationS);
        const minutes = Math.floor(seconds / 60);
        return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}:${padTwoDigits(seconds % 60)}`;
    }

    /** A time span in the unit that suits its size, such as "45 s", "12 min" or "3 days". */
    formatTimeSpan(durationS: number): string {
        if (durationS < 60)
            return this.joinUnit(this.formatNumber(Math.floor(durationS)), 's').text;
        if (durationS < 3570) return this.joinUnit(this.formatNumber(durationS / 60), 'min').text;
        if (durationS < 86_400) return this.formatDuration(durationS).text;
        return this.t('common.days', { count: Math.round(durationS / 86_400) });
    }

    formatDegrees(bearingDeg: number): string {
        return `${this.formatNumber(normalizeBearing(Math.round(bearingDeg)))}°`;
    }

    formatBearing(bearingDeg: number): string {
        const compassPoint = this.t(`compass.point.${getCompassPoint(bearingDeg)}`);
        return `${this.formatDegrees(bearingDeg)}\u00A0${compassPoint}`;
    }

    /** Locale-independent, so that the text can be pasted into any other map. */
    formatPosition({ lat, lon }: LatLon): string {
        return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
    }

    formatDate(time: number | string, style: keyof typeof DATE_STYLES, timeZone?: string): string {
        const date = this.formatDateTime(time, { ...DATE_STYLES[style], timeZone });
        return style === 'short' ? date.replace(/ /g, '\u00A0') : date;
    }

    formatTime(time: number | string, timeZone?: string): string {
        const { uses24HourClock } = this.options;
        return this.formatDateTime(time, {
            hour: uses24HourClock ? '2-digit' : 'numeric',
            minute: '2-digit',
            timeZone,
            ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
        });
    }

    private formatDateTime(time: number | string, options: Intl.DateTimeFormatOptions): string {
        const cacheKey = JSON.stringify(options);
        const format =
            this.dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(this.options.locale, options);
        this.dateFormats.set(cacheKey, format);
        // Hermes on iOS ignores the numbering system of the locale in dates.
        return toAsciiDigits(format.format(new Date(time)));
    }

    private joinUnit(value: string, key: Unit['key']): Quantity {
        const unit = this.t(`unit.${key}`);
        return { value, unit, text: `${value}\u00A0${unit}` };
    }
}

function padTwoDigits(value: number): string {
    return String(value).padStart(2, '0');
}

import * as z from 'zod';
import type { Forecast, ForecastDay, WeatherConditions } from '../../model/forecast';

const CONDITION_VARIABLES = [
    'temperature_2m',
    'relative_humidity_2m',
    'pressure_msl',
    'weather_code',
    'uv_index',
    'wind_speed_10m',
    'wind_gusts_10m',
    'wind_direction_10m',
    'precipitation',
    'is_day',
];
const DAILY_VARIABLES = [
    'sunrise',
    'sunset',
    'uv_index_max',
    'weather_code',
    'temperature_2m_min',
    'temperature_2m_max',
];

export const FORECAST_PARAMETERS = {
    current: [...CONDITION_VARIABLES, 'apparent_temperature'].join(','),
    hourly: [...CONDITION_VARIABLES, 'precipitation_probability'].join(','),
    daily: DAILY_VARIABLES.join(','),
    forecast_days: '7',
    wind_speed_unit: 'ms',
    timezone: 'auto',
    // The service's ISO times are an hour off after a clock change.
    timeformat: 'unixtime',
};
/** The service counts every ten variables as one call. */
export const FORECAST_CALL_COUNT = 3;
const SECONDS_PER_DAY = 86_400;

const value = z.number().nullable();
const series = z
    .object({ time: z.array(z.number()).min(1) })
    .catchall(z.array(value))
    .refine((columns) =>
        Object.values(columns).every((column) => column.length === columns.time.length),
    );

const responseSchema = z.object({
    timezone: z.string(),
    utc_offset_seconds: z.number(),
    current: z.object({ time: z.number() }).catchall(value),
    // A response without a single temperature must not replace a cached forecast.
    hourly: series.refine((columns) => columns.temperature_2m?.some((celsius) => celsius !== null)),
    daily: series,
});

type ReadVariable = (name: string) => number | null;

/** Throws if `json` is not a usable forecast. */
export function parseForecast(json: unknown): Forecast {
    const {
        timezone,
        utc_offset_seconds: utcOffsetS,
        current,
        hourly,
        daily,
    } = responseSchema.parse(json);
    return {
        // Throws for a zone that this phone cannot format.
        timeZone: new Intl.DateTimeFormat('en', { timeZone: timezone }).resolvedOptions().timeZone,
        current: {
            ...toConditions(current.time, (name) => current[name] ?? null),
            apparentTemperatureC: current.apparent_temperature ?? null,
        },
        hours: hourly.time.map((timeS, index) => ({
            ...toConditions(timeS, (name) => hourly[name]?.[index] ?? null),
            precipitationPercent: hourly.precipitation_probability?.[index] ?? null,
        })),
        days: daily.time.map((timeS, index) =>
            toDay(timeS + utcOffsetS, (name) => daily[name]?.[index] ?? null),
        ),
    };
}

function toConditions(timeS: number, readVariable: ReadVariable): WeatherConditions {
    return {
        timeMs: timeS * 1000,
        temperatureC: readVariable('temperature_2m'),
        humidityPercent: readVariable('relative_humidity_2m'),
        pressureHpa: readVariable('pressure_msl'),
        conditionCode: readVariable('weather_code'),
        uvIndex: readVariable('uv_index'),
        windSpeedMps: readVariable('wind_speed_10m'),
        windGustMps: readVariable('wind_gusts_10m'),
        windDirectionDeg: readVariable('wind_direction_10m'),
        precipitationMm: readVariable('precipitation'),
        isDay: readVariable('is_day') !== 0,
    };
}

function toDay(localMidnightS: number, readVariable: ReadVariable): ForecastDay {
    return {
        date: new Date(localMidnightS * 1000).toISOString().slice(0, 10),
        daylight: toDaylight(readVariable('sunrise'), readVariable('sunset')),
        maxUvIndex: readVariable('uv_index_max'),
        conditionCode: readVariable('weather_code'),
        minTemperatureC: readVariable('temperature_2m_min'),
        maxTemperatureC: readVariable('temperature_2m_max'),
    };
}

/** The service encodes polar night as 0 hours of daylight and polar day as 24. */
function toDaylight(sunriseS: number | null, sunsetS: number | null): ForecastDay['daylight'] {
    if (sunriseS === null || sunsetS === null) return null;
    if (sunsetS === sunriseS) return 'polarNight';
    if (sunsetS - sunriseS >= SECONDS_PER_DAY) return 'polarDay';
    return { sunriseMs: sunriseS * 1000, sunsetMs: sunsetS * 1000 };
}

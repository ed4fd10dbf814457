import { getTimes } from 'suncalc';
import type { LatLon } from '../../src/geo/sphere';

const HOUR_S = 3600;
const DAY_S = 24 * HOUR_S;
const DAY_COUNT = 7;

function roundToTenth(value: number): number {
    return Math.round(value * 10) / 10;
}

function toColumns<Row extends object>(rows: Row[]) {
    const names = Object.keys(rows[0]) as (keyof Row)[];
    return Object.fromEntries(names.map((name) => [name, rows.map((row) => row[name])]));
}

/** A made-up week from today's local midnight, in Open-Meteo's response format. */
export function createForecast({ lat, lon }: LatLon, eleM: number, nowMs: number) {
    const offsetHours = Math.round(lon / 15);
    const offsetS = offsetHours * HOUR_S;
    const midnightS = Math.floor((nowMs / 1000 + offsetS) / DAY_S) * DAY_S - offsetS;

    const days = Array.from({ length: DAY_COUNT }, (_day, dayIndex) => {
        const time = midnightS + dayIndex * DAY_S;
        const { sunrise, sunset, alwaysUp } = getTimes(
            new Date((time + DAY_S / 2) * 1000),
            lat,
            lon,
        );
        const toSeconds = (date: Date | null, polarS: number) =>
            date ? Math.round(date.getTime() / 1000) : polarS;
        return {
            time,
            sunrise: toSeconds(sunrise, time),
            sunset: toSeconds(sunset, alwaysUp ? time + DAY_S : time),
        };
    });

    const hours = Array.from({ length: DAY_COUNT * 24 }, (_hour, hourIndex) => {
        const time = midnightS + hourIndex * HOUR_S;
        const day = days[Math.floor(hourIndex / 24)];
        const warmth = Math.cos(((hourIndex - 14) / 24) * 2 * Math.PI);
        // A front passes in the middle of the week.
        const wetness = (1 - Math.cos(hourIndex / 23)) / 2;
        const temperatureC = 18 - 0.0065 * eleM + 5 * warmth - 6 * wetness;
        const isDay = time >= day.sunrise && time < day.sunset;
        const codes = temperatureC < 0 ? [0, 1, 2, 3, 71, 73] : [0, 1, 2, 3, 61, 63];
        return {
            time,
            temperature_2m: roundToTenth(temperatureC),
            apparent_temperature: roundToTenth(temperatureC - 1 - 3 * wetness),
            relative_humidity_2m: Math.round(58 + 28 * wetness - 12 * warmth),
            pressure_msl: roundToTenth(1023 - 17 * wetness + Math.sin(hourIndex / 2) / 2),
            weather_code: codes[Math.round(wetness * 5)],
            uv_index: isDay ? roundToTenth(Math.max(0, 6 * warmth * (1 - 0.7 * wetness))) : 0,
            wind_speed_10m: roundToTenth(3 + 6 * wetness + warmth),
            wind_gusts_10m: roundToTenth(6 + 11 * wetness + warmth),
            wind_direction_10m: Math.round(225 + 80 * wetness),
            precipitation: roundToTenth(Math.max(0, (wetness - 0.7) * 8)),
            precipitation_probability: Math.round(95 * wetness ** 2),
            is_day: Number(isDay),
        };
    });

    const summaries = days.map((day, dayIndex) => {
        const dayHours = hours.slice(dayIndex * 24, (dayIndex + 1) * 24);
        const temperaturesC = dayHours.map((hour) => hour.temperature_2m);
        return {
            ...day,
            uv_index_max: Math.max(...dayHours.map((hour) => hour.uv_index)),
            weather_code: Math.max(...dayHours.map((hour) => hour.weather_code)),
            temperature_2m_min: Math.min(...temperaturesC),
            temperature_2m_max: Math.max(...temperaturesC),
        };
    });

    return {
        // The signs of the Etc zones are inverted.
        timezone: `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`,
        utc_offset_seconds: offsetS,
        current: hours[Math.floor((nowMs / 1000 - midnightS) / HOUR_S)],
        hourly: toColumns(hours),
        daily: toColumns(summaries),
    };
}

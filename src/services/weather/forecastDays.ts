import type { Forecast, ForecastDay, ForecastHour } from '../../model/forecast';

export interface DayWithHours extends ForecastDay {
    hours: ForecastHour[];
}

const HOUR_MS = 3_600_000;

/**
 * Groups the hours that are not over yet by the calendar day at the forecast location. The time
 * zone decides, not a fixed offset, so the day of a clock change has 23 or 25 hours.
 */
export function groupHoursByDay(
    { hours, days, timeZone }: Forecast,
    nowMs: number,
): DayWithHours[] {
    const dayOfMonthFormat = new Intl.DateTimeFormat('en-US', { timeZone, day: 'numeric' });
    const upcoming = hours
        .filter((hour) => hour.timeMs + HOUR_MS > nowMs)
        .map((hour) => ({ hour, dayOfMonth: Number(dayOfMonthFormat.format(hour.timeMs)) }));
    return days
        .map((day) => ({
            ...day,
            hours: upcoming
                .filter(({ dayOfMonth }) => dayOfMonth === Number(day.date.slice(-2)))
                .map(({ hour }) => hour),
        }))
        .filter((day) => day.hours.length > 0);
}

/** Once the observation in a cached forecast is an hour old, the forecast for this hour is used. */
export function getConditionsAt({ current, hours }: Forecast, nowMs: number): Forecast['current'] {
    const hour = hours.find(({ timeMs }) => timeMs + HOUR_MS > nowMs);
    return hour && nowMs - current.timeMs > HOUR_MS
        ? { ...hour, apparentTemperatureC: null }
        : current;
}

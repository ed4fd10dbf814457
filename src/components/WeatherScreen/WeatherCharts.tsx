import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findFloorIndex } from '../../geo/numbers';
import { useFormatter } from '../../providers/runtime';
import type { DayWithHours } from '../../services/weather/forecastDays';
import { AreaChart } from '../Chart/AreaChart';
import { createAxisTicks, getValueRange } from '../Chart/axisTicks';
import { ChartCard } from '../Chart/ChartCard';

interface Props {
    days: DayWithHours[];
    timeZone: string;
}

const MIN_PRESSURE_SPAN_HPA = 10;

export function WeatherCharts(props: Props) {
    return (
        <>
            <HourlyChart {...props} field="pressureHpa" />
            <HourlyChart {...props} field="humidityPercent" />
        </>
    );
}

function HourlyChart({
    days,
    timeZone,
    field,
}: Props & { field: 'pressureHpa' | 'humidityPercent' }) {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const [scrubbedMs, setScrubbedMs] = useState(0);
    const hours = days.flatMap((day) => day.hours).filter((hour) => hour[field] !== null);
    if (hours.length < 2) return null;

    const isPressure = field === 'pressureHpa';
    const title = t(isPressure ? 'weather.pressure' : 'weather.humidity');
    const timesMs = hours.map((hour) => hour.timeMs);
    const values = hours.map((hour) => Number(hour[field]));
    const markerIndex = findFloorIndex(timesMs, scrubbedMs);
    const marker = { x: timesMs[markerIndex], y: values[markerIndex] };
    const axes = {
        // The first day is partly over, so its label would collide with the second one.
        xTicks: days.slice(1).map((day) => ({
            value: day.hours[0].timeMs,
            text: formatter.formatDate(day.date, 'dayOfMonth', 'UTC'),
        })),
        yTicks: createAxisTicks(
            formatter,
            isPressure ? getValueRange(values, MIN_PRESSURE_SPAN_HPA) : [0, 100],
            {
                unitSize: isPressure ? formatter.units.pressure.size : 1,
                approximateCount: 3,
                enclose: true,
            },
        ),
    };
    const readings = [
        `${formatter.formatDate(marker.x, 'day', timeZone)} ${formatter.formatTime(marker.x, timeZone)}`,
        (isPressure ? formatter.formatPressure(marker.y) : formatter.formatPercent(marker.y)).text,
    ];
    return (
        <ChartCard title={title} readings={readings}>
            <AreaChart
                label={title}
                height={120}
                xValues={timesMs}
                yValues={values}
                axes={axes}
                marker={marker}
                onScrub={setScrubbedMs}
            />
        </ChartCard>
    );
}

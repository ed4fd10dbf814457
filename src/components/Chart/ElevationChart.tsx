import { useTranslation } from 'react-i18next';
import {
    type ElevationProfile,
    getElevationAt,
    isProfileDrawable,
} from '../../geo/elevationProfile';
import type { Formatter } from '../../i18n/Formatter';
import { useFormatter } from '../../providers/runtime';
import { AreaChart } from './AreaChart';
import { createAxisTicks, getValueRange } from './axisTicks';

interface Props {
    profile: ElevationProfile;
    height: number;
    hasAxes?: boolean;
    markerDistanceM?: number | null;
    onScrub?(distanceM: number): void;
}

const MIN_ELEVATION_SPAN_M = 20;

function createAxes(formatter: Formatter, { distancesM, elevationsM }: ElevationProfile) {
    const { distance, length } = formatter.units;
    const xTicks = createAxisTicks(formatter, getValueRange(distancesM, 0), {
        unitSize: distance.size,
        approximateCount: 4,
        enclose: false,
    });
    const { unit } = formatter.formatQuantity(0, distance);
    return {
        xTicks: xTicks.map((tick, index) =>
            index === xTicks.length - 1 ? { ...tick, text: `${tick.text} ${unit}` } : tick,
        ),
        yTicks: createAxisTicks(formatter, getValueRange(elevationsM, MIN_ELEVATION_SPAN_M), {
            unitSize: length.size,
            approximateCount: 3,
            enclose: true,
        }),
    };
}

export function ElevationChart({
    profile,
    height,
    hasAxes,
    markerDistanceM = null,
    onScrub,
}: Props) {
    const { t } = useTranslation();
    const formatter = useFormatter();
    if (!isProfileDrawable(profile)) return null;
    return (
        <AreaChart
            label={t('planner.profile')}
            height={height}
            xValues={profile.distancesM}
            yValues={profile.elevationsM}
            axes={hasAxes ? createAxes(formatter, profile) : undefined}
            marker={
                markerDistanceM === null
                    ? null
                    : { x: markerDistanceM, y: getElevationAt(profile, markerDistanceM) }
            }
            onScrub={onScrub}
        />
    );
}

import { useTranslation } from 'react-i18next';
import {
    type ElevationProfile,
    getElevationAt,
    getGradientAt,
    isProfileDrawable,
} from '../../geo/elevationProfile';
import { useFormatter } from '../../providers/runtime';
import { AppText } from '../AppText/AppText';
import { ChartCard } from '../Chart/ChartCard';
import { ElevationChart } from '../Chart/ElevationChart';

interface Props {
    profile: ElevationProfile;
    scrubbedM: number | null;
    onScrub(distanceM: number): void;
}

export function ElevationCard({ profile, scrubbedM, onScrub }: Props) {
    const { t } = useTranslation();
    const formatter = useFormatter();
    if (!isProfileDrawable(profile)) {
        return (
            <ChartCard title={t('figure.elevation')} readings={[]}>
                <AppText color="secondaryText">{t('tracks.noElevation')}</AppText>
            </ChartCard>
        );
    }

    const { distancesM, elevationsM } = profile;
    const markerM = scrubbedM ?? distancesM[elevationsM.indexOf(Math.max(...elevationsM))];
    const readings = [
        formatter.formatDistance(markerM).text,
        formatter.formatLength(getElevationAt(profile, markerM)).text,
        formatter.formatPercent(100 * getGradientAt(profile, markerM)).text,
    ];
    return (
        <ChartCard title={t('figure.elevation')} readings={readings}>
            <ElevationChart
                hasAxes
                profile={profile}
                height={132}
                markerDistanceM={markerM}
                onScrub={onScrub}
            />
        </ChartCard>
    );
}

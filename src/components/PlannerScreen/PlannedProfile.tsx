import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrackPoint } from '../../geo/trackStatistics';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useFormatter } from '../../providers/runtime';
import { LongTask } from '../../services/LongTask';
import { analyzeTrack } from '../../services/tracks/analyzeTrack';
import { OPEN_METEO_URL } from '../AboutScreen/dataCredits';
import { CreditLink } from '../AppText/CreditLink';
import { ElevationChart } from '../Chart/ElevationChart';
import { IconText } from '../Icon/IconText';
import { Row } from '../Layout/Layout';
import { Notice } from '../Notice/Notice';
import type { ProfileState } from './usePlannedProfile';

export function PlannedProfile({ points, errorKey }: ProfileState) {
    const { t } = useTranslation();
    if (errorKey) return <Notice tone="caution" icon="wifi-off" message={t(errorKey)} />;
    return points && <ProfileChart points={points} />;
}

function ProfileChart({ points }: { points: TrackPoint[] }) {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const analysis = useAsyncValue(
        useCallback(() => analyzeTrack(points, LongTask.create()), [points]),
    );
    if (!analysis) return null;

    const { ascentM, descentM } = analysis.summary;
    return (
        <>
            <Row wrap spread>
                <IconText
                    color="text"
                    icon="arrow-top-right"
                    text={`${t('figure.ascent')} ${formatter.formatLength(ascentM).text}`}
                />
                <IconText
                    color="text"
                    icon="arrow-bottom-right"
                    text={`${t('figure.descent')} ${formatter.formatLength(descentM).text}`}
                />
            </Row>
            <ElevationChart hasAxes profile={analysis.profile} height={100} />
            <CreditLink text={t('about.elevationCredit')} url={OPEN_METEO_URL} />
        </>
    );
}

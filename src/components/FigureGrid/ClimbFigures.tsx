import { useTranslation } from 'react-i18next';
import type { Track } from '../../model/track';
import { useFormatter } from '../../providers/runtime';
import { FigureGrid } from './FigureGrid';

/** Distance, ascent and descent. A track without heights shows dashes, not zeros. */
export function ClimbFigures({
    statistics,
}: {
    statistics: Pick<Track, 'distanceM' | 'ascentM' | 'descentM' | 'maxEleM'>;
}) {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const formatClimb = (climbM: number) =>
        statistics.maxEleM === null ? null : formatter.formatLength(climbM);
    return (
        <FigureGrid
            figures={[
                {
                    label: t('figure.distance'),
                    quantity: formatter.formatDistance(statistics.distanceM),
                },
                { label: t('figure.ascent'), quantity: formatClimb(statistics.ascentM) },
                { label: t('figure.descent'), quantity: formatClimb(statistics.descentM) },
            ]}
        />
    );
}

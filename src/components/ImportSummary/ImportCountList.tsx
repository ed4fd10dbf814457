import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../providers/runtime';
import type { ImportCounts } from '../../services/gpx/ImportService';
import { AppText } from '../AppText/AppText';
import { Column } from '../Layout/Layout';
import { ListRowContent } from '../ListRow/ListRow';

const ROWS = [
    { field: 'tracks', icon: 'routes' },
    { field: 'waypoints', icon: 'map-marker-multiple-outline' },
    { field: 'duplicateTracks', icon: 'content-duplicate' },
    { field: 'duplicateWaypoints', icon: 'content-duplicate' },
] as const;

export function ImportCountList({ counts }: { counts: ImportCounts }) {
    const { t } = useTranslation();
    const formatter = useFormatter();
    return (
        <Column>
            {ROWS.filter(({ field }) => counts[field] > 0 || !field.startsWith('duplicate')).map(
                ({ field, icon }) => (
                    <ListRowContent key={field} icon={icon} title={t(`import.count.${field}`)}>
                        <AppText variant="figure">{formatter.formatNumber(counts[field])}</AppText>
                    </ListRowContent>
                ),
            )}
        </Column>
    );
}

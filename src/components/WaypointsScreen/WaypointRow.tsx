import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { toLatLon } from '../../geo/sphere';
import type { Waypoint } from '../../model/waypoint';
import { useAppDispatch } from '../../store/hooks';
import { openSheet, showMap } from '../../store/uiSlice';
import { IconButton } from '../Button/IconButton';
import { RecordCard } from '../ListRow/RecordCard';
import { WaypointOverview } from '../Waypoint/WaypointOverview';

export const WaypointRow = memo(function WaypointRow({ waypoint }: { waypoint: Waypoint }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    return (
        <RecordCard
            onPress={() => dispatch(openSheet({ type: 'waypoint', waypointId: waypoint.id }))}
            accessory={
                <IconButton
                    icon="map-search-outline"
                    label={t('common.showOnMap')}
                    onPress={() => dispatch(showMap({ center: toLatLon(waypoint) }))}
                />
            }
        >
            <WaypointOverview waypoint={waypoint} titleVariant="subheading" />
        </RecordCard>
    );
});

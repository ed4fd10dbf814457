import { useTranslation } from 'react-i18next';
import { useSheetNavigation } from '../../hooks/useSheetNavigation';
import { useAppDispatch } from '../../store/hooks';
import { openSheet } from '../../store/uiSlice';
import { ListRow } from '../ListRow/ListRow';
import { Sheet } from '../Sheet/Sheet';

export function ToolsSheet() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const openScreen = useSheetNavigation();
    return (
        <Sheet title={t('tools.title')}>
            <ListRow
                icon="vector-polyline"
                title={t('planner.title.plan')}
                subtitle={t('tools.planHint')}
                onPress={() => openScreen('Planner', { mode: 'plan' })}
            />
            <ListRow
                icon="ruler"
                title={t('planner.title.measure')}
                subtitle={t('tools.measureHint')}
                onPress={() => openScreen('Planner', { mode: 'measure' })}
            />
            <ListRow
                icon="map-marker-plus-outline"
                title={t('coordinates.title')}
                subtitle={t('tools.coordinatesHint')}
                onPress={() => dispatch(openSheet({ type: 'coordinates' }))}
            />
            <ListRow
                icon="compass-outline"
                title={t('compass.title')}
                subtitle={t('tools.compassHint')}
                onPress={() => openScreen('Compass')}
            />
        </Sheet>
    );
}

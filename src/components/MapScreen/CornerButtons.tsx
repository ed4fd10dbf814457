import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../store/hooks';
import { requestLocationIntent } from '../../store/thunks/locationIntents';
import { openSheet } from '../../store/uiSlice';
import { MapButton } from '../Button/IconButton';
import { ChromeColumn } from '../Map/MapChrome';
import { NorthButton } from '../Map/NorthButton';
import type { MapController } from '../Map/useMapController';

export function CornerButtons({ controller }: { controller: MapController }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    return (
        <>
            <ChromeColumn>
                <MapButton
                    icon="menu"
                    label={t('map.menu')}
                    onPress={() => dispatch(openSheet({ type: 'menu' }))}
                />
                <MapButton
                    icon="share-variant"
                    label={t('share.title')}
                    onPress={() => dispatch(requestLocationIntent({ type: 'share' }))}
                />
            </ChromeColumn>
            <ChromeColumn>
                <MapButton
                    icon="layers-outline"
                    label={t('layers.title')}
                    onPress={() => dispatch(openSheet({ type: 'layers' }))}
                />
                <MapButton
                    icon="pencil-ruler"
                    label={t('tools.title')}
                    onPress={() => dispatch(openSheet({ type: 'tools' }))}
                />
                <NorthButton controller={controller} />
            </ChromeColumn>
        </>
    );
}

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useScreenLock } from '../../hooks/useScreenLock';
import { useServices } from '../../providers/runtime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsHikeActive, selectSettings } from '../../store/selectors';
import { requestLocationIntent } from '../../store/thunks/locationIntents';
import { openSheet, setFollowMe } from '../../store/uiSlice';
import { MapButton } from '../Button/IconButton';
import { GuidanceStrip } from '../GuidanceStrip/GuidanceStrip';
import { Column } from '../Layout/Layout';
import { ChromeColumn, ChromeRow, MapChrome } from '../Map/MapChrome';
import { MapLegend } from '../Map/MapLegend';
import { NorthButton } from '../Map/NorthButton';
import { useClearArea } from '../Map/useClearArea';
import { useMapController } from '../Map/useMapController';
import { StatsBar } from '../StatsBar/StatsBar';
import { TAB_BAR_OVERLAP } from '../TabBar/style';
import { HikeMap } from './HikeMap';
import { MapNotice } from './MapNotice';
import { useCameraControl } from './useCameraControl';

export function MapScreen() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { hike } = useServices();
    const map = useMapController();
    const clearArea = useClearArea(map.viewport);
    const isScreenActive = useIsScreenActive();
    const isFollowMeEnabled = useAppSelector((state) => state.ui.isFollowMeEnabled);
    const isScreenLockRequested = useAppSelector(
        (state) => state.ui.isScreenLockRequested && selectIsHikeActive(state),
    );
    const { keepScreenOn } = useAppSelector(selectSettings);

    useCameraControl(map, clearArea.padding);
    useScreenLock(
        'map',
        isScreenLockRequested || (isScreenActive && isFollowMeEnabled && keepScreenOn),
    );
    useEffect(
        () => (isScreenActive ? hike.locationController.acquireForScreen() : undefined),
        [hike, isScreenActive],
    );

    return (
        <Column fill>
            <HikeMap controller={map} />
            <MapChrome bottomInset={TAB_BAR_OVERLAP}>
                <GuidanceStrip mapBearingDeg={map.viewport?.camera.bearingDeg ?? 0} />
                <MapNotice viewport={map.viewport} />
                <ChromeRow fill align="top" onLayout={clearArea.onLayout}>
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
                        <NorthButton controller={map} />
                    </ChromeColumn>
                </ChromeRow>
                {map.viewport && (
                    <ChromeRow align="bottom">
                        <MapLegend viewport={map.viewport} />
                        <MapButton
                            icon={isFollowMeEnabled ? 'crosshairs-gps' : 'crosshairs'}
                            variant={isFollowMeEnabled ? 'selected' : 'map'}
                            label={t(isFollowMeEnabled ? 'map.stopFollowMe' : 'map.followMe')}
                            onPress={() =>
                                isFollowMeEnabled
                                    ? dispatch(setFollowMe(false))
                                    : dispatch(requestLocationIntent({ type: 'followMe' }))
                            }
                        />
                    </ChromeRow>
                )}
                <StatsBar />
            </MapChrome>
        </Column>
    );
}

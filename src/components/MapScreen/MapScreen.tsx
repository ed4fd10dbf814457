import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useScreenLock } from '../../hooks/useScreenLock';
import { useServices } from '../../providers/runtime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsHikeActive, selectSettings } from '../../store/selectors';
import { requestLocationIntent } from '../../store/thunks/locationIntents';
import { setFollowMe } from '../../store/uiSlice';
import { TOUCH_SIZE } from '../../theme/metrics';
import { MapButton } from '../Button/IconButton';
import { GuidanceStrip } from '../GuidanceStrip/GuidanceStrip';
import { Column } from '../Layout/Layout';
import { ChromeRow, MapChrome } from '../Map/MapChrome';
import { MapLegend } from '../Map/MapLegend';
import { useClearArea } from '../Map/useClearArea';
import { useMapController } from '../Map/useMapController';
import { StatsBar } from '../StatsBar/StatsBar';
import { TAB_BAR_OVERLAP } from '../TabBar/style';
import { CornerButtons } from './CornerButtons';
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
                    {/* On a small screen the opened guidance strip takes their place. */}
                    {(clearArea.height ?? Infinity) >= TOUCH_SIZE && (
                        <CornerButtons controller={map} />
                    )}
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

import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { toLatLon } from '../../geo/sphere';
import {
    addMargin,
    type Camera,
    centerCamera,
    fitCamera,
    type Padding,
    type Size,
} from '../../geo/viewport';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../providers/runtime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPosition } from '../../store/selectors';
import { clearMapFocus, type MapFocus } from '../../store/uiSlice';
import { CAMERA_ANIMATION_MS, type MapController } from '../Map/useMapController';

const HIKING_ZOOM = 15;
/** From a wider view, follow-me zooms in to `HIKING_ZOOM`. */
const MIN_FOLLOW_ZOOM = 13.5;
const FIT_MARGIN = 24;
const FOCUS_SETTLE_MS = 400;
const SAVE_DELAY_MS = 500;
const MAX_SAVE_DELAY_MS = 30_000;

function getFocusedCamera(focus: MapFocus, camera: Camera, size: Size, padding: Padding): Camera {
    if ('bounds' in focus) return fitCamera(focus.bounds, size, addMargin(padding, FIT_MARGIN));
    const zoom = focus.zoom ?? (camera.zoom < MIN_FOLLOW_ZOOM ? HIKING_ZOOM : camera.zoom);
    return centerCamera({ ...camera, ...toLatLon(focus.center), zoom }, size, padding);
}

/** Applies focus requests and follow-me to the main map, and remembers its camera. */
export function useCameraControl(
    { viewport, moveCamera }: MapController,
    padding: Padding | null,
): void {
    const dispatch = useAppDispatch();
    const { deviceState } = useServices();
    const isScreenActive = useIsScreenActive();
    const focus = useAppSelector((state) => state.ui.mapFocus);
    const followedPosition = useFocusedSelector((state) =>
        state.ui.isFollowMeEnabled ? selectPosition(state) : null,
    );

    useEffect(() => {
        if (!focus || !padding || !isScreenActive) return;
        moveCamera((camera, size) => getFocusedCamera(focus, camera, size, padding), 0);
        // The request stays briefly, so that it is applied again if the guidance strip appears.
        const timer = setTimeout(() => dispatch(clearMapFocus()), FOCUS_SETTLE_MS);
        return () => clearTimeout(timer);
    }, [dispatch, focus, isScreenActive, moveCamera, padding]);

    useEffect(() => {
        if (!followedPosition || !padding || !isScreenActive) return;
        moveCamera(
            (camera, size) => getFocusedCamera({ center: followedPosition }, camera, size, padding),
            CAMERA_ANIMATION_MS,
        );
    }, [followedPosition, isScreenActive, moveCamera, padding]);

    const saveCamera = useDebouncedCallback(
        // Losing the camera on a full disk is not worth a message after every pan.
        (camera: Camera) => deviceState.updateState({ camera }).catch(() => undefined),
        followedPosition ? MAX_SAVE_DELAY_MS : SAVE_DELAY_MS,
        { maxWait: MAX_SAVE_DELAY_MS },
    );
    useEffect(() => {
        if (viewport) void saveCamera(viewport.camera);
        if (!isScreenActive) void saveCamera.flush();
    }, [isScreenActive, saveCamera, viewport]);
}

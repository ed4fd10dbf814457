import { type RefObject, useCallback, useMemo, useRef, useState } from 'react';
import { useDebouncedCallback, useThrottledCallback } from 'use-debounce';
import type { Bounds } from '../../geo/bounds';
import { type Camera, fitCamera, type Padding, type Size, Viewport } from '../../geo/viewport';
import type { MapHandle } from '../../ports/mapView';
import { useServices } from '../../providers/runtime';

export interface MapController {
    /** Null until the first layout. While the map moves it is updated a few times a second. */
    viewport: Viewport | null;
    isMoving: boolean;
    /** `getCamera` receives the destination of the latest move, not a frame of its animation. */
    moveCamera(getCamera: (current: Camera, size: Size) => Camera, durationMs: number): void;
    canvasBindings: {
        handleRef: RefObject<MapHandle | null>;
        onResize(size: Size): void;
        onCameraMove(camera: Camera, isUserGesture: boolean): void;
        onCameraIdle(camera: Camera): void;
    };
}

export const CAMERA_ANIMATION_MS = 500;
/** The Alps, until the app has a track, a position or a remembered view. */
const DEFAULT_CAMERA: Camera = { lat: 46.6, lon: 10.5, zoom: 5, bearingDeg: 0 };
const VIEWPORT_INTERVAL_MS = 150;

/** Without `initialFit` the map opens where the main map last was. */
export function useMapController(initialFit?: { bounds: Bounds; padding: Padding }): MapController {
    const { deviceState } = useServices();
    const handleRef = useRef<MapHandle>(null);
    const targetRef = useRef<{ camera: Camera; isUserDriven: boolean } | null>(null);
    const [size, setSize] = useState<Size | null>(null);
    const [camera, setCamera] = useState<Camera | null>(null);
    const [isMoving, setIsMoving] = useState(false);
    const setCameraThrottled = useThrottledCallback(setCamera, VIEWPORT_INTERVAL_MS);

    // iOS reports no end for a camera animation that a tap has cancelled.
    const endMoveAfterTimeout = useDebouncedCallback(() => setIsMoving(false), CAMERA_ANIMATION_MS);

    const moveCamera = useCallback<MapController['moveCamera']>(
        (getCamera, durationMs) => {
            if (!targetRef.current || !size) return;
            targetRef.current = {
                camera: getCamera(targetRef.current.camera, size),
                isUserDriven: false,
            };
            handleRef.current?.moveCamera(targetRef.current.camera, durationMs);
        },
        [size],
    );

    return {
        viewport: useMemo(() => camera && size && new Viewport(camera, size), [camera, size]),
        isMoving,
        moveCamera,
        canvasBindings: {
            handleRef,
            onResize({ width, height }) {
                // A covered screen is laid out with no size.
                if (width === 0 || height === 0) return;
                setSize({ width, height });
                if (camera) return;
                const initialCamera = initialFit
                    ? fitCamera(initialFit.bounds, { width, height }, initialFit.padding)
                    : (deviceState.current.camera ?? DEFAULT_CAMERA);
                targetRef.current = { camera: initialCamera, isUserDriven: false };
                setCamera(initialCamera);
            },
            onCameraMove(movedCamera, isUserGesture) {
                if (isUserGesture) targetRef.current = { camera: movedCamera, isUserDriven: true };
                setIsMoving(true);
                endMoveAfterTimeout();
                setCameraThrottled(movedCamera);
            },
            onCameraIdle(finalCamera) {
                if (targetRef.current?.isUserDriven) targetRef.current.camera = finalCamera;
                setCameraThrottled.cancel();
                setCamera(finalCamera);
                setIsMoving(false);
            },
        },
    };
}

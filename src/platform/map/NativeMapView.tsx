import {
    Camera,
    type CameraRef,
    GeoJSONSource,
    Images,
    Layer,
    Map,
    type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { memo, useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { wrapDegrees } from '../../geo/sphere';
import { type Camera as MapCamera, MAX_CAMERA_ZOOM, MIN_CAMERA_ZOOM } from '../../geo/viewport';
import type { MapOverlay, MapViewProps } from '../../ports/mapView';
import { NativeTileSources } from './NativeTileSources';
import { OVERLAY_ANCHOR } from './overlayAnchor';

function toViewState({ lat, lon, zoom, bearingDeg }: MapCamera) {
    return { center: [lon, lat] as [number, number], zoom, bearing: bearingDeg };
}

function toCamera({ center: [lon, lat], zoom, bearing }: ViewStateChangeEvent): MapCamera {
    return { lat, lon: wrapDegrees(lon), zoom, bearingDeg: bearing };
}

/** On Android the library also sets `userInteraction` for animations that the app has started. */
function isUserGesture({ userInteraction, animated }: ViewStateChangeEvent): boolean {
    return userInteraction && !(Platform.OS === 'android' && animated);
}

// Memoized because the library serializes `data` on every render.
const OverlaySource = memo(function OverlaySource({
    id,
    data,
    layers,
    afterId,
}: MapOverlay & { afterId: string }) {
    return (
        <GeoJSONSource id={id} data={data}>
            {layers.map((layer, index) => (
                <Layer key={layer.id} {...layer} afterId={layers[index - 1]?.id ?? afterId} />
            ))}
        </GeoJSONSource>
    );
});

export function NativeMapView({
    ref,
    background,
    tiles,
    overlays,
    isMoveEnabled,
    ...props
}: MapViewProps) {
    const cameraRef = useRef<CameraRef>(null);
    const isLoadedRef = useRef(false);
    const deferredCameraRef = useRef<MapCamera | null>(null);
    // Constant, because a new style removes and re-adds every source.
    const [baseStyle] = useState({
        version: 8 as const,
        sources: {},
        layers: [background, OVERLAY_ANCHOR],
    });
    // Once `dragPan` has been set to true, the Android map cancels every gesture handler above it,
    // such as the long press. Left unset it still pans, and an active handler takes its touches.
    const [dragPan] = useState(isMoveEnabled ? undefined : false);
    const [initialViewState] = useState(toViewState(props.initialCamera));

    useImperativeHandle(ref, () => ({
        moveCamera(camera, durationMs) {
            // Camera methods throw until the native view exists.
            if (!isLoadedRef.current) deferredCameraRef.current = camera;
            else if (durationMs === 0) cameraRef.current?.jumpTo(toViewState(camera));
            else cameraRef.current?.easeTo({ ...toViewState(camera), duration: durationMs });
        },
    }));

    const handleStyleLoaded = () => {
        isLoadedRef.current = true;
        if (deferredCameraRef.current)
            cameraRef.current?.jumpTo(toViewState(deferredCameraRef.current));
    };

    return (
        <Map
            accessibilityLabel={props.accessibilityLabel}
            mapStyle={baseStyle}
            // A texture view can scroll and take part in screen transitions; a surface view cannot.
            androidView="texture"
            dragPan={dragPan}
            touchZoom={isMoveEnabled}
            doubleTapZoom={isMoveEnabled}
            doubleTapHoldZoom={isMoveEnabled}
            touchRotate={isMoveEnabled && props.isRotateEnabled}
            touchPitch={false}
            attribution={false}
            compass={false}
            logo={false}
            onDidFinishLoadingStyle={handleStyleLoaded}
            onRegionIsChanging={({ nativeEvent }) =>
                props.onCameraMove(toCamera(nativeEvent), isUserGesture(nativeEvent))
            }
            onRegionDidChange={({ nativeEvent }) => props.onCameraIdle(toCamera(nativeEvent))}
            onPress={({ nativeEvent: { lngLat } }) =>
                props.onPress({ lat: lngLat[1], lon: wrapDegrees(lngLat[0]) })
            }
        >
            <Camera
                ref={cameraRef}
                initialViewState={initialViewState}
                minZoom={MIN_CAMERA_ZOOM}
                maxZoom={MAX_CAMERA_ZOOM}
            />
            <Images images={props.images} />
            <NativeTileSources key={tiles.id} tiles={tiles} backgroundId={background.id} />
            {overlays.map((overlay, index) => (
                <OverlaySource
                    key={overlay.id}
                    {...overlay}
                    afterId={overlays[index - 1]?.layers.at(-1)?.id ?? OVERLAY_ANCHOR.id}
                />
            ))}
        </Map>
    );
}

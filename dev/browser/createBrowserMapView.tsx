import 'maplibre-gl/dist/maplibre-gl.css';
import {
    Layer,
    type LayerProps,
    Map,
    type MapRef,
    type ViewStateChangeEvent,
} from '@vis.gl/react-maplibre';
import { Asset } from 'expo-asset';
import * as maplibre from 'maplibre-gl';
import { useImperativeHandle, useRef, useState } from 'react';
import { type LatLon, wrapDegrees } from '../../src/geo/sphere';
import { type Camera, MAX_CAMERA_ZOOM, MIN_CAMERA_ZOOM } from '../../src/geo/viewport';
import { OVERLAY_ANCHOR } from '../../src/platform/map/overlayAnchor';
import type { MapViewComponent, MapViewProps } from '../../src/ports/mapView';
import { OverlaySource, TileSources } from './BrowserMapSources';

const BASE_STYLE: maplibre.StyleSpecification = {
    version: 8,
    sources: {},
    layers: [OVERLAY_ANCHOR],
};

function toCamera({ viewState }: ViewStateChangeEvent): Camera {
    return {
        lat: viewState.latitude,
        lon: wrapDegrees(viewState.longitude),
        zoom: viewState.zoom,
        bearingDeg: viewState.bearing,
    };
}

function toCameraOptions({ lat, lon, zoom, bearingDeg }: Camera): maplibre.CameraOptions {
    return { center: [lon, lat], zoom, bearing: bearingDeg };
}

async function addImages(map: maplibre.Map, images: MapViewProps['images']): Promise<void> {
    const loading = Object.entries(images).map(async ([name, { source, sdf }]) => {
        const image = Object.assign(new Image(), { src: Asset.fromModule(source).uri });
        await image.decode();
        // The screen may have closed in the meantime.
        if (map.style) map.addImage(name, image, { sdf });
    });
    await Promise.all(loading);
}

/** `interceptClick` returns true when the simulator has used the click. */
export function createBrowserMapView(
    interceptClick: (position: LatLon) => boolean,
): MapViewComponent {
    return function BrowserMapView({
        ref,
        initialCamera,
        tiles,
        isMoveEnabled,
        isRotateEnabled,
        ...props
    }) {
        const mapRef = useRef<MapRef>(null);
        const deferredCameraRef = useRef<Camera | null>(null);
        const [hasImages, setHasImages] = useState(false);

        useImperativeHandle(ref, () => ({
            moveCamera(camera, duration) {
                if (mapRef.current) mapRef.current.easeTo({ ...toCameraOptions(camera), duration });
                deferredCameraRef.current = mapRef.current ? null : camera;
            },
        }));

        const handleLoad = async ({ target: map }: { target: maplibre.Map }) => {
            // The browser tests read the camera and the drawn features through the container.
            Object.assign(map.getContainer(), { map });
            if (deferredCameraRef.current) map.jumpTo(toCameraOptions(deferredCameraRef.current));
            if (!isRotateEnabled) map.touchZoomRotate.disableRotation();
            await addImages(map, props.images);
            setHasImages(true);
        };

        return (
            <Map
                ref={mapRef}
                mapLib={maplibre}
                mapStyle={BASE_STYLE}
                locale={{ 'Map.Title': props.accessibilityLabel }}
                initialViewState={{
                    latitude: initialCamera.lat,
                    longitude: initialCamera.lon,
                    zoom: initialCamera.zoom,
                    bearing: initialCamera.bearingDeg,
                }}
                minZoom={MIN_CAMERA_ZOOM}
                maxZoom={MAX_CAMERA_ZOOM}
                maxPitch={0}
                fadeDuration={0}
                attributionControl={false}
                dragPan={isMoveEnabled}
                dragRotate={isMoveEnabled && isRotateEnabled}
                keyboard={isMoveEnabled}
                onLoad={handleLoad}
                onMove={(event) =>
                    props.onCameraMove(toCamera(event), event.originalEvent !== undefined)
                }
                onMoveEnd={(event) => props.onCameraIdle(toCamera(event))}
                onClick={({ lngLat }) => {
                    const position = { lat: lngLat.lat, lon: wrapDegrees(lngLat.lng) };
                    if (!interceptClick(position)) props.onPress(position);
                }}
            >
                {hasImages && (
                    <>
                        <Layer {...(props.background as LayerProps)} beforeId={OVERLAY_ANCHOR.id} />
                        <TileSources key={tiles.id} tiles={tiles} />
                        {props.overlays.map((overlay) => (
                            <OverlaySource key={overlay.id} {...overlay} />
                        ))}
                    </>
                )}
            </Map>
        );
    };
}

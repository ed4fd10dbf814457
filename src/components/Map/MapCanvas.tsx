import { useTranslation } from 'react-i18next';
import type { LatLon } from '../../geo/sphere';
import type { Viewport } from '../../geo/viewport';
import type { MapStyle } from '../../model/settings';
import type { MapOverlay } from '../../ports/mapView';
import { useViewPorts } from '../../providers/runtime';
import { LeftToRight } from '../Layout/Layout';
import { GRID_BACKGROUND } from './layers/baseLayers';
import { MAP_IMAGES } from './layers/mapImages';
import { styles } from './style';
import type { MapController } from './useMapController';
import { useMapStyle } from './useMapStyle';
import { useMapTiles } from './useMapTiles';

interface Props {
    controller: MapController;
    overlays: MapOverlay[];
    /** Overrides the style from the settings. */
    mapStyle?: MapStyle;
    /** A picture that takes no touches. */
    isStatic?: boolean;
    isMoveEnabled?: boolean;
    isRotateEnabled?: boolean;
    onPress?(position: LatLon): void;
    onUserGesture?(): void;
}

/** Fills its parent with the map. */
export function MapCanvas(props: Props) {
    const { viewport, canvasBindings } = props.controller;
    return (
        <LeftToRight
            style={[styles.canvas, props.isStatic && styles.nonInteractive]}
            onLayout={({ nativeEvent }) => canvasBindings.onResize(nativeEvent.layout)}
        >
            {viewport && <SizedMap {...props} viewport={viewport} />}
        </LeftToRight>
    );
}

function SizedMap({
    controller,
    viewport,
    isMoveEnabled = true,
    isRotateEnabled = true,
    ...props
}: Props & { viewport: Viewport }) {
    const { t } = useTranslation();
    const { MapView } = useViewPorts();
    const tiles = useMapTiles(useMapStyle(props.mapStyle), viewport);
    const { handleRef, onCameraMove, onCameraIdle } = controller.canvasBindings;
    return (
        <MapView
            ref={handleRef}
            accessibilityLabel={t('map.title')}
            initialCamera={viewport.camera}
            background={GRID_BACKGROUND}
            tiles={tiles}
            overlays={props.overlays}
            images={MAP_IMAGES}
            isMoveEnabled={isMoveEnabled && !props.isStatic}
            isRotateEnabled={isRotateEnabled}
            onCameraMove={(camera, isUserGesture) => {
                if (isUserGesture) props.onUserGesture?.();
                onCameraMove(camera, isUserGesture);
            }}
            onCameraIdle={onCameraIdle}
            onPress={(position) => props.onPress?.(position)}
        />
    );
}

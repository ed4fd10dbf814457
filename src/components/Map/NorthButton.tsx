import { useTranslation } from 'react-i18next';
import { wrapDegrees } from '../../geo/sphere';
import { MapButton } from '../Button/IconButton';
import { CAMERA_ANIMATION_MS, type MapController } from './useMapController';

/** Shown only while the map is rotated. */
export function NorthButton({ controller }: { controller: MapController }) {
    const { t } = useTranslation();
    const bearingDeg = wrapDegrees(controller.viewport?.camera.bearingDeg ?? 0);
    if (Math.abs(bearingDeg) < 1) return null;
    return (
        <MapButton
            icon="navigation"
            label={t('map.north')}
            rotationDeg={-bearingDeg}
            onPress={() =>
                controller.moveCamera(
                    (camera) => ({ ...camera, bearingDeg: 0 }),
                    CAMERA_ANIMATION_MS,
                )
            }
        />
    );
}

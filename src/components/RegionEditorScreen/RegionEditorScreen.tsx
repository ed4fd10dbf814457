import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { addMargin, fitCamera } from '../../geo/viewport';
import type { RegionDefinition } from '../../model/region';
import { DEFAULT_MAP_STYLE } from '../../model/settings';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../providers/runtime';
import { DOWNLOADABLE_STYLES } from '../../services/tiles/tileProviders';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { showToast } from '../../store/uiSlice';
import { NameSheet } from '../Form/NameSheet';
import { Column } from '../Layout/Layout';
import { MapCanvas } from '../Map/MapCanvas';
import { ChromeRow, MapChrome } from '../Map/MapChrome';
import { MapHeader } from '../Map/MapHeader';
import { MapLegend } from '../Map/MapLegend';
import { useClearArea } from '../Map/useClearArea';
import { useLibraryOverlays } from '../Map/useLibraryOverlays';
import { useMapController } from '../Map/useMapController';
import { Notice } from '../Notice/Notice';
import { RegionOptions } from './RegionOptions';
import { styles } from './style';

const TRACK_MARGIN = 28;

export function RegionEditorScreen({
    route: { params },
    navigation,
}: StackScreenProps<'RegionEditor'>) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { regions } = useServices();
    const insets = useSafeAreaInsets();
    const map = useMapController();
    const { viewport, moveCamera } = map;
    const { padding, onLayout } = useClearArea(viewport);
    const { trackOverlay, waypointOverlay } = useLibraryOverlays(viewport);
    const [mapStyle, setMapStyle] = useState(useAppSelector(selectSettings).mapStyle);
    const [unnamedRegion, setUnnamedRegion] = useState<Omit<RegionDefinition, 'name'> | null>(null);
    const hasUserMovedRef = useRef(false);

    // Repeated when the frame changes size, until the user takes over.
    useEffect(() => {
        if (!padding || hasUserMovedRef.current) return;
        moveCamera(
            (camera, size) =>
                params
                    ? fitCamera(params.bounds, size, addMargin(padding, TRACK_MARGIN))
                    : { ...camera, bearingDeg: 0 },
            0,
        );
    }, [moveCamera, padding, params]);

    const startDownload = async (definition: RegionDefinition) => {
        const refusal = await regions.addRegion(definition);
        setUnnamedRegion(null);
        if (refusal) dispatch(showToast({ message: t('error.diskFull') }));
        else navigation.popTo('Tabs', { screen: 'Offline' });
    };

    return (
        <>
            <Column
                fill
                aria-hidden={unnamedRegion !== null}
                collapsable={false}
                style={styles.screen}
            >
                <MapCanvas
                    controller={map}
                    mapStyle={mapStyle}
                    overlays={[trackOverlay, waypointOverlay]}
                    isRotateEnabled={false}
                    onUserGesture={() => (hasUserMovedRef.current = true)}
                />
                <MapChrome bottomInset={insets.bottom} mapStyle={mapStyle}>
                    <MapHeader title={t('regions.add')} subtitle={t('regions.frameHint')} />
                    <View style={styles.frame} onLayout={onLayout} />
                    {viewport && (
                        <ChromeRow align="bottom">
                            <MapLegend viewport={viewport} mapStyle={mapStyle} />
                        </ChromeRow>
                    )}
                    {!DOWNLOADABLE_STYLES.includes(mapStyle) ? (
                        <Notice
                            floating
                            tone="info"
                            icon="information-outline"
                            message={t('regions.styleForbidden', {
                                style: t(`layers.style.${mapStyle}`),
                            })}
                            action={{
                                label: t('regions.useDefaultStyle'),
                                onPress: () => setMapStyle(DEFAULT_MAP_STYLE),
                            }}
                        />
                    ) : (
                        viewport &&
                        padding && (
                            <RegionOptions
                                bbox={viewport.getBounds(padding)}
                                mapStyle={mapStyle}
                                onChangeStyle={setMapStyle}
                                onContinue={setUnnamedRegion}
                            />
                        )
                    )}
                </MapChrome>
            </Column>
            {unnamedRegion && (
                <NameSheet
                    title={t('regions.nameTitle')}
                    submitLabel={t('regions.download')}
                    initialName={
                        params?.name ??
                        t('regions.defaultName', { number: regions.current.length + 1 })
                    }
                    onSubmit={(name) => startDownload({ ...unnamedRegion, name })}
                    onClose={() => setUnnamedRegion(null)}
                />
            )}
        </>
    );
}

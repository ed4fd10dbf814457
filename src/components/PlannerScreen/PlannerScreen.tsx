import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { StackScreenProps } from '../../navigation/routes';
import { useFormatter, useServices } from '../../providers/runtime';
import { toPlannedPoints } from '../../services/planner/plannedPoints';
import { applyVertexEdit, EMPTY_EDITOR } from '../../services/planner/vertexEditor';
import { Button } from '../Button/Button';
import { NameSheet } from '../Form/NameSheet';
import { Column, Row } from '../Layout/Layout';
import { createDotOverlay, createPlanOverlay } from '../Map/layers/trackOverlays';
import { MapCanvas } from '../Map/MapCanvas';
import { ChromeRow, FloatingCard, MapChrome } from '../Map/MapChrome';
import { MapHeader } from '../Map/MapHeader';
import { MapLegend } from '../Map/MapLegend';
import { NorthButton } from '../Map/NorthButton';
import { useLibraryOverlays } from '../Map/useLibraryOverlays';
import { useMapController } from '../Map/useMapController';
import { EditorTotals } from './EditorTotals';
import { PlannedProfile } from './PlannedProfile';
import { usePlannedProfile } from './usePlannedProfile';
import { VertexHandles } from './VertexHandles';

export function PlannerScreen({ route, navigation }: StackScreenProps<'Planner'>) {
    const { t } = useTranslation();
    const { tracks, clock } = useServices();
    const formatter = useFormatter();
    const insets = useSafeAreaInsets();
    const confirmDiscard = useDiscardConfirmation();
    const map = useMapController();
    const { viewport } = map;
    const library = useLibraryOverlays(viewport);
    const [editor, applyEdit] = useReducer(applyVertexEdit, EMPTY_EDITOR);
    const { vertices } = editor;
    const profile = usePlannedProfile(vertices);
    const [isNaming, setIsNaming] = useState(false);
    const [savedTrackId, setSavedTrackId] = useState<string | null>(null);
    const planOverlays = useMemo(
        () => [createPlanOverlay(vertices), createDotOverlay(vertices)],
        [vertices],
    );
    const isPlanning = route.params.mode === 'plan';
    const hasRoute = vertices.length > 1;

    usePreventRemove(isPlanning && hasRoute && savedTrackId === null, async ({ data }) => {
        if (await confirmDiscard()) navigation.dispatch(data.action);
    });
    useEffect(() => {
        if (savedTrackId) navigation.replace('TrackDetail', { trackId: savedTrackId });
    }, [navigation, savedTrackId]);

    const savePlan = async (name: string) =>
        setSavedTrackId(
            await tracks.savePlannedTrack(name, profile.points ?? toPlannedPoints(vertices)),
        );

    return (
        <>
            <Column fill aria-hidden={isNaming} collapsable={false}>
                <MapCanvas
                    controller={map}
                    overlays={[library.trackOverlay, library.waypointOverlay, ...planOverlays]}
                    onPress={(position) => applyEdit({ type: 'append', position })}
                />
                {/* Views would lag behind a moving map, so only the dot overlay shows during a move. */}
                {viewport && !map.isMoving && (
                    <VertexHandles viewport={viewport} vertices={vertices} onEdit={applyEdit} />
                )}
                <MapChrome bottomInset={insets.bottom}>
                    <MapHeader
                        title={t(`planner.title.${route.params.mode}`)}
                        subtitle={t(hasRoute ? 'planner.editHint' : 'planner.startHint')}
                    />
                    <ChromeRow fill align="bottom">
                        {viewport && <MapLegend viewport={viewport} />}
                        <NorthButton controller={map} />
                    </ChromeRow>
                    <FloatingCard>
                        <EditorTotals editor={editor} onEdit={applyEdit} />
                        <PlannedProfile {...profile} />
                        {isPlanning && (
                            <Row wrap>
                                {!profile.points && (
                                    <Button
                                        grow
                                        compact
                                        variant="tonal"
                                        icon="chart-areaspline"
                                        label={t('planner.profile')}
                                        disabled={!hasRoute}
                                        loading={profile.isLoading}
                                        onPress={profile.fetchProfile}
                                    />
                                )}
                                <Button
                                    grow
                                    compact
                                    icon="check"
                                    label={t('planner.save')}
                                    disabled={!hasRoute}
                                    onPress={() => setIsNaming(true)}
                                />
                            </Row>
                        )}
                    </FloatingCard>
                </MapChrome>
            </Column>
            {isNaming && (
                <NameSheet
                    title={t('planner.save')}
                    initialName={t('planner.defaultName', {
                        date: formatter.formatDate(clock.getTimeMs(), 'long'),
                    })}
                    onSubmit={savePlan}
                    onClose={() => setIsNaming(false)}
                />
            )}
        </>
    );
}

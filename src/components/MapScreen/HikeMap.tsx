import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { LatLon } from '../../geo/sphere';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectGuidance, selectWaypoints } from '../../store/selectors';
import { openSheet, setFollowMe } from '../../store/uiSlice';
import { BRAND_COLORS } from '../../theme/colors';
import { FILL_PARENT } from '../../theme/metrics';
import { createMarkerOverlay, type Marker, toWaypointMarker } from '../Map/layers/markerOverlays';
import { MapCanvas } from '../Map/MapCanvas';
import { useLibraryOverlays } from '../Map/useLibraryOverlays';
import type { MapController } from '../Map/useMapController';
import { findTouchedMarker, findTouchedTrack } from './hitTesting';
import { useGuidanceOverlays } from './useGuidanceOverlays';
import { usePositionOverlay } from './usePositionOverlay';
import { useRecordingOverlays } from './useRecordingOverlays';
import { useWaypointLongPress } from './useWaypointLongPress';

/** The main map with all of its overlays and gestures. */
export function HikeMap({ controller }: { controller: MapController }) {
    const dispatch = useAppDispatch();
    const { viewport } = controller;
    const waypoints = useAppSelector(selectWaypoints);
    const pin = useAppSelector((state) => state.ui.pin);
    const followedTrackId = useAppSelector((state) => {
        const guidance = selectGuidance(state);
        return guidance?.mode === 'direct' ? null : guidance?.subjectId;
    });

    const { gesture, draggedWaypoint, isPressed } = useWaypointLongPress(viewport);
    const library = useLibraryOverlays(viewport, {
        trackId: followedTrackId,
        waypointId: draggedWaypoint?.id,
    });
    const guidance = useGuidanceOverlays();
    const recordingOverlays = useRecordingOverlays();
    const positionOverlay = usePositionOverlay();
    const highlightOverlay = useMemo(() => {
        const markers: Marker[] = pin ? [{ ...pin, image: 'pin', colour: BRAND_COLORS.alarm }] : [];
        return createMarkerOverlay(
            'highlight',
            draggedWaypoint ? [...markers, toWaypointMarker(draggedWaypoint)] : markers,
        );
    }, [pin, draggedWaypoint]);

    const openTouchedRecord = (position: LatLon) => {
        if (!viewport || isPressed) return;
        const waypoint = findTouchedMarker(waypoints, position, viewport);
        const track = waypoint
            ? undefined
            : findTouchedTrack(library.drawnTracks, position, viewport);
        if (pin && findTouchedMarker([pin], position, viewport))
            dispatch(openSheet({ type: 'pin', location: pin }));
        else if (waypoint) dispatch(openSheet({ type: 'waypoint', waypointId: waypoint.id }));
        else if (track) dispatch(openSheet({ type: 'track', trackId: track.id }));
    };

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={FILL_PARENT}>
                <MapCanvas
                    controller={controller}
                    overlays={[
                        library.trackOverlay,
                        ...guidance.walkedOverlays,
                        ...recordingOverlays,
                        ...guidance.aheadOverlays,
                        library.waypointOverlay,
                        guidance.destinationOverlay,
                        highlightOverlay,
                        positionOverlay,
                    ]}
                    isMoveEnabled={!isPressed}
                    onPress={openTouchedRecord}
                    onUserGesture={() => dispatch(setFollowMe(false))}
                />
            </View>
        </GestureDetector>
    );
}

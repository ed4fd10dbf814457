import { useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { LatLon } from '../../geo/sphere';
import { useWaypointsInBounds } from '../../hooks/useWaypointsInBounds';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectGuidance } from '../../store/selectors';
import { openSheet, setFollowMe } from '../../store/uiSlice';
import { BRAND_COLORS } from '../../theme/colors';
import { FILL_PARENT } from '../../theme/metrics';
import { createMarkerOverlay, type Marker, toWaypointMarker } from '../Map/layers/markerOverlays';
import { MapCanvas } from '../Map/MapCanvas';
import { useDrawnTracks } from '../Map/useDrawnTracks';
import { useTrackOverlay, useWaypointOverlay } from '../Map/useLibraryOverlays';
import type { MapController } from '../Map/useMapController';
import { useQueryBounds } from '../Map/useQueryBounds';
import { findTouchedMarker, findTouchedTrack } from './hitTesting';
import { useGuidanceOverlays } from './useGuidanceOverlays';
import { usePositionOverlay } from './usePositionOverlay';
import { useRecordingOverlays } from './useRecordingOverlays';
import { useWaypointLongPress } from './useWaypointLongPress';

/** The main map with all of its overlays and gestures. */
export function HikeMap({ controller }: { controller: MapController }) {
    const dispatch = useAppDispatch();
    const { viewport } = controller;
    const pin = useAppSelector((state) => state.ui.pin);
    const followedTrackId = useAppSelector((state) => {
        const guidance = selectGuidance(state);
        return guidance?.mode === 'direct' ? null : guidance?.subjectId;
    });

    const bounds = useQueryBounds(viewport);
    const tracks = useDrawnTracks(bounds);
    const { waypoints, isStale } = useWaypointsInBounds(bounds);
    const { gesture, draggedWaypoint, isPressed } = useWaypointLongPress(viewport, {
        waypoints,
        isStale,
    });
    const trackOverlay = useTrackOverlay(tracks, followedTrackId);
    const waypointOverlay = useWaypointOverlay(waypoints, draggedWaypoint?.id);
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
        const track = waypoint ? undefined : findTouchedTrack(tracks, position, viewport);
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
                        trackOverlay,
                        ...guidance.walkedOverlays,
                        ...recordingOverlays,
                        ...guidance.aheadOverlays,
                        waypointOverlay,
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

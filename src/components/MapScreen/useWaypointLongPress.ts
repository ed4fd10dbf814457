import { useState } from 'react';
import { Gesture, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';
import type { LatLon } from '../../geo/sphere';
import type { Viewport } from '../../geo/viewport';
import type { LoadedWaypoints } from '../../hooks/useWaypointsInBounds';
import type { Waypoint } from '../../model/waypoint';
import { useAppDispatch } from '../../store/hooks';
import { moveWaypoint } from '../../store/thunks/waypoints';
import { openSheet, setFollowMe } from '../../store/uiSlice';
import { findTouchedMarker } from './hitTesting';

/** Shorter than the long press of the native map, so that this gesture takes the touch first. */
const LONG_PRESS_MS = 400;
const MIN_DRAG_DISTANCE = 8;

/** A long press on a waypoint drags it; anywhere else it starts a new one. */
export function useWaypointLongPress(
    viewport: Viewport | null,
    { waypoints, isStale }: LoadedWaypoints,
) {
    const dispatch = useAppDispatch();
    const [press, setPress] = useState<{ waypoint: Waypoint | undefined } | null>(null);
    const [draggedWaypoint, setDraggedWaypoint] = useState<Waypoint>();
    // A dropped marker stays until `waypoints` has its new position, or it would jump back first.
    if (draggedWaypoint && !press && !isStale) setDraggedWaypoint(undefined);

    const getDragPosition = ({
        translationX: x,
        translationY: y,
    }: PanGestureHandlerEventPayload) => {
        if (!viewport || !press?.waypoint || Math.hypot(x, y) < MIN_DRAG_DISTANCE) return null;
        return viewport.translatePosition(press.waypoint, { x, y });
    };
    const finishPress = async (position: LatLon | null) => {
        if (press?.waypoint && position) await dispatch(moveWaypoint(press.waypoint.id, position));
        setPress(null);
    };

    const gesture = Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .activateAfterLongPress(LONG_PRESS_MS)
        .onStart((point) => {
            if (!viewport) return;
            const position = viewport.toPosition(point);
            const waypoint = findTouchedMarker(waypoints, position, viewport);
            setPress({ waypoint });
            setDraggedWaypoint(waypoint);
            dispatch(
                waypoint
                    ? setFollowMe(false)
                    : openSheet({ type: 'newWaypoint', position, name: '' }),
            );
        })
        .onUpdate((event) => {
            if (press?.waypoint)
                setDraggedWaypoint({ ...press.waypoint, ...getDragPosition(event) });
        })
        // From the event, because the last update may not have been rendered yet.
        .onEnd(
            (event, isCompleted) => void finishPress(isCompleted ? getDragPosition(event) : null),
        );

    return { gesture, isPressed: press !== null, draggedWaypoint };
}

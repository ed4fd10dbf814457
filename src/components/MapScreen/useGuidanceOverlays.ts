import { useMemo } from 'react';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useGuidanceRouteIndex } from '../../hooks/useGuidanceRouteIndex';
import { isGuidanceActive } from '../../services/guidance/guidanceStatus';
import { selectGuidance, selectPosition } from '../../store/selectors';
import { BRAND_COLORS } from '../../theme/colors';
import { createMarkerOverlay } from '../Map/layers/markerOverlays';
import { createDirectLineOverlay } from '../Map/layers/positionOverlays';
import {
    createCurrentSectionOverlays,
    createSectionCollection,
    createSectionOverlays,
    getSectionIndex,
} from '../Map/layers/routeOverlays';

export function useGuidanceOverlays() {
    const guidance = useFocusedSelector(selectGuidance);
    const position = useFocusedSelector((state) =>
        isGuidanceActive(selectGuidance(state)) ? selectPosition(state) : null,
    );
    const route = useGuidanceRouteIndex()?.route;
    const routeGuidance = guidance?.mode === 'direct' ? null : guidance;
    const target = guidance?.mode === 'direct' ? guidance.target : null;
    const reversed = routeGuidance?.reversed ?? false;
    const progressM = routeGuidance?.progressM ?? 0;
    const sectionIndex = getSectionIndex(progressM);
    const trailPoint = routeGuidance?.state === 'offRoute' ? routeGuidance.nearestPoint : null;

    const directedRoute = useMemo(() => (route ? { route, reversed } : null), [route, reversed]);
    const sectionData = useMemo(() => createSectionCollection(directedRoute), [directedRoute]);
    const sections = useMemo(
        () => createSectionOverlays(sectionData, sectionIndex),
        [sectionData, sectionIndex],
    );
    const currentSection = useMemo(
        () => createCurrentSectionOverlays(directedRoute, progressM),
        [directedRoute, progressM],
    );
    const directLine = useMemo(
        () =>
            createDirectLineOverlay(
                position,
                target ?? trailPoint,
                target ? BRAND_COLORS.routeAheadCasing : BRAND_COLORS.alarm,
            ),
        [position, target, trailPoint],
    );
    const destinationOverlay = useMemo(() => {
        const destination = target ?? route?.getPoint(reversed ? 0 : route.pointCount - 1);
        return createMarkerOverlay(
            'destination',
            destination
                ? [{ ...destination, image: 'finish-flag', colour: BRAND_COLORS.petrol }]
                : [],
        );
    }, [route, reversed, target]);

    return {
        walkedOverlays: [sections.walked, currentSection.walked],
        // The current section is on top, so that its chevrons win where the route overlaps itself.
        aheadOverlays: [sections.ahead, currentSection.ahead, directLine],
        destinationOverlay,
    };
}

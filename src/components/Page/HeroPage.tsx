import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Bounds } from '../../geo/bounds';
import type { LatLon } from '../../geo/sphere';
import { useWaypointsInBounds } from '../../hooks/useWaypointsInBounds';
import type { MapOverlay } from '../../ports/mapView';
import { SPACING } from '../../theme/metrics';
import { createDotOverlay } from '../Map/layers/trackOverlays';
import { MapCanvas } from '../Map/MapCanvas';
import { MapCredit } from '../Map/MapCredit';
import { MapStatusBar } from '../Map/MapStatusBar';
import { useWaypointOverlay } from '../Map/useLibraryOverlays';
import { useMapController } from '../Map/useMapController';
import { useQueryBounds } from '../Map/useQueryBounds';
import { BackButton } from './Page';
import { HERO_HEIGHT, HERO_OVERLAP, useStyles } from './style';

interface Props {
    bounds: Bounds;
    trackOverlay?: MapOverlay;
    markedPosition?: LatLon | null;
    children: ReactNode;
}

/** A fixed map above stacked cards, with a floating back button. */
export function HeroPage({ bounds, trackOverlay, markedPosition, children }: Props) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const [isHeroInView, setIsHeroInView] = useState(true);
    const map = useMapController({
        bounds,
        padding: { top: insets.top + 32, bottom: 68, horizontal: 72 },
    });
    const { waypoints } = useWaypointsInBounds(useQueryBounds(map.viewport));
    const overlays = [
        ...(trackOverlay ? [trackOverlay] : []),
        useWaypointOverlay(waypoints),
        createDotOverlay(markedPosition ? [markedPosition] : []),
    ];
    return (
        <View style={styles.page}>
            <ScrollView
                bounces={false}
                scrollEventThrottle={16}
                onScroll={({ nativeEvent }) =>
                    setIsHeroInView(nativeEvent.contentOffset.y < HERO_HEIGHT - HERO_OVERLAP)
                }
                contentContainerStyle={{ paddingBottom: insets.bottom }}
            >
                <View style={{ height: HERO_HEIGHT + insets.top }}>
                    <MapCanvas controller={map} overlays={overlays} isStatic />
                    <View style={styles.heroCredit}>
                        {map.viewport && <MapCredit viewport={map.viewport} />}
                    </View>
                </View>
                <View style={[styles.content, styles.heroContent]}>{children}</View>
            </ScrollView>
            {isHeroInView ? (
                <MapStatusBar />
            ) : (
                <View style={[styles.statusBarBackground, { height: insets.top }]} />
            )}
            <View style={[styles.floatingBack, { top: insets.top + SPACING.md }]}>
                <BackButton />
            </View>
        </View>
    );
}

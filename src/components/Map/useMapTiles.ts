import { useEffect, useMemo, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';
import type { Viewport } from '../../geo/viewport';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import type { MapStyle } from '../../model/settings';
import type { MapTiles } from '../../ports/mapView';
import { useServices } from '../../providers/runtime';
import { runIsolated } from '../../services/events';
import { getMaxTileZoom } from '../../services/tiles/tileProviders';
import { ViewportTileLoader } from '../../services/tiles/ViewportTileLoader';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors';
import { RASTER_TILES, RELIEF_TILES } from './layers/baseLayers';

const REDRAW_INTERVAL_MS = 150;

/** Downloads the tiles in view and tells the renderer when new files have arrived. */
export function useMapTiles(style: MapStyle, viewport: Viewport): MapTiles {
    const { tileStore, tileDownloader, tileFiles, clock, events } = useServices();
    const isScreenActive = useIsScreenActive();
    const isOnline = useAppSelector(selectIsOnline);
    const [loader] = useState(() => new ViewportTileLoader(tileStore, tileDownloader, clock));
    const [revision, setRevision] = useState(0);
    const requestRedraw = useThrottledCallback(
        () => setRevision((current) => current + 1),
        REDRAW_INTERVAL_MS,
    );

    useEffect(() => {
        const redrawIfVisible = (tileKey: string) => {
            if (loader.isTileVisible(tileKey)) requestRedraw();
        };
        events.on('tileStored', redrawIfVisible);
        return () => events.off('tileStored', redrawIfVisible);
    }, [events, loader, requestRedraw]);

    // Tiles may have been stored or deleted while the screen was covered.
    useEffect(() => {
        if (!isScreenActive) return () => void requestRedraw();
    }, [isScreenActive, requestRedraw]);

    useEffect(() => {
        if (!isScreenActive) return;
        void runIsolated(events, () => loader.loadViewport(style, viewport));
        return () => loader.cancelLoading();
    }, [events, loader, style, viewport, isScreenActive, isOnline]);

    const maxZoom = getMaxTileZoom(style, viewport.getBounds());
    return useMemo(
        () => ({
            ...(style === 'relief' ? RELIEF_TILES : RASTER_TILES),
            id: `${style}-${maxZoom}`,
            urlTemplate: `${tileFiles.baseUrl}/${style}/{z}/{x}/{y}`,
            maxZoom,
            revision,
        }),
        [style, maxZoom, revision, tileFiles],
    );
}

import { DEFAULT_MAP_STYLE, type Settings } from '../../model/settings';
import { loadSampleHike } from '../../services/gpx/loadSampleHike';
import { syncLayoutDirection } from '../../services/settings/syncLayoutDirection';
import { createThunk } from '../createThunk';
import { serviceStateChanged } from '../serviceSlice';
import { showMap, showToast } from '../uiSlice';

export const updateSettings = createThunk(async ({ services }, changes: Partial<Settings>) => {
    await services.settings.updateSettings(changes);
    if (changes.language) await syncLayoutDirection(services);
    if (changes.cacheMB) await services.tileStore.trimCache();
});

export const fallBackToDefaultStyle = createThunk(
    async ({ dispatch, services }, reason: 'keyMissing' | 'keyRejected') => {
        if (services.settings.current.mapStyle !== 'outdoors') return;
        dispatch(showToast({ message: services.localizer.t(`layers.fallback.${reason}`) }));
        await services.settings.updateSettings({ mapStyle: DEFAULT_MAP_STYLE });
    },
);

/** Opens the map on the newest track, if the sample, a file or a restore has brought one. */
export const completeOnboarding = createThunk(
    async ({ dispatch, services }, { withSample }: { withSample: boolean }) => {
        if (services.deviceState.current.isOnboarded) return;
        if (withSample) await loadSampleHike(services, services.importer);
        await services.deviceState.updateState({ isOnboarded: true });
        const newestTrack = (await services.tracks.listTracks()).at(-1);
        dispatch(serviceStateChanged({ isOnboarded: true }));
        dispatch(showMap(newestTrack && { bounds: newestTrack.bounds }));
    },
);

export const clearTileCache = createThunk(({ services }) =>
    services.operations.runOperation('clearCache', (task) => services.tileStore.clearCache(task)),
);

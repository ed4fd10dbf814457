import { DEFAULT_MAP_STYLE, type Settings } from '../../model/settings';
import { syncLayoutDirection } from '../../services/settings/syncLayoutDirection';
import { createThunk } from '../createThunk';
import { showToast } from '../uiSlice';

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

export const clearTileCache = createThunk(({ services }) =>
    services.operations.runOperation('clearCache', (task) => services.tileStore.clearCache(task)),
);

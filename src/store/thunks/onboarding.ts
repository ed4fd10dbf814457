import { loadSampleHike } from '../../services/gpx/loadSampleHike';
import { createThunk } from '../createThunk';
import { serviceStateChanged } from '../serviceSlice';
import { showMap } from '../uiSlice';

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

import type { Track } from '../../model/track';
import { createThunk } from '../createThunk';
import { showMap } from '../uiSlice';

export const showTrackOnMap = createThunk(async ({ dispatch, services }, track: Track) => {
    if (!track.visible) await services.tracks.updateTrack(track.id, { visible: true });
    dispatch(showMap({ bounds: track.bounds }));
});

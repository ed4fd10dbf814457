import { createThunk } from '../createThunk';
import { closeSheet, setFollowMe, showToast } from '../uiSlice';

export const saveRecording = createThunk(async ({ dispatch, services }, name: string) => {
    const trackId = await services.hike.saveRecording(name);
    dispatch(closeSheet());
    dispatch(setFollowMe(false));
    if (trackId) dispatch(showToast({ message: services.localizer.t('recording.saved') }));
});

export const discardRecording = createThunk(async ({ dispatch, services }) => {
    await services.hike.discardRecording();
    dispatch(closeSheet());
    dispatch(setFollowMe(false));
});

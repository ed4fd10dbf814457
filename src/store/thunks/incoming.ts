import type { IncomingContent } from '../../ports/files';
import { parseLocationLink } from '../../services/links/locationLinks';
import { createThunk } from '../createThunk';
import { openSheet, setPin, showMap, showToast } from '../uiSlice';
import { importFiles } from './gpx';
import { completeOnboarding } from './onboarding';

export const receiveContent = createThunk(
    async ({ dispatch, services }, content: IncomingContent) => {
        const { localizer } = services;

        if (content.type === 'files') {
            if (content.files.length > 0) await dispatch(importFiles(content.files));
            else dispatch(showToast({ message: localizer.t('import.failure.notGpx') }));
            return;
        }

        const location = parseLocationLink(content.url);
        if (!location) {
            dispatch(showToast({ message: localizer.t('pin.badLink') }));
            return;
        }
        await dispatch(completeOnboarding({ withSample: false }));
        dispatch(setPin(location));
        dispatch(showMap({ center: location, zoom: location.zoom ?? undefined }));
        dispatch(openSheet({ type: 'pin', location }));
    },
);

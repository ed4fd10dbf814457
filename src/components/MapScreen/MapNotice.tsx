import { useTranslation } from 'react-i18next';
import { getTileZoom } from '../../geo/tileGrid';
import type { Viewport } from '../../geo/viewport';
import { useFormatter, useRunAction } from '../../providers/runtime';
import { hasPrecisePosition } from '../../services/permissions/permissionState';
import { getMaxTileZoom, OVERVIEW_ZOOM } from '../../services/tiles/tileProviders';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
    selectIsForegroundOnly,
    selectIsHikeActive,
    selectIsOnline,
    selectIsWrongWay,
    selectPermissions,
    selectRecording,
    selectSettings,
} from '../../store/selectors';
import { requestLocationIntent } from '../../store/thunks/locationIntents';
import { updateSettings } from '../../store/thunks/settings';
import { type DismissibleNotice, dismissNotice, requestScreenLock } from '../../store/uiSlice';
import { Notice, type NoticeProps } from '../Notice/Notice';

/** Failures that cost the hiker data or alerts. */
function useFailureNotice(): NoticeProps | null {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const dispatch = useAppDispatch();
    const runAction = useRunAction();
    const hasWriteFailed = useAppSelector((state) => selectRecording(state)?.hasWriteFailed);
    const gap = useAppSelector((state) => selectRecording(state)?.gap);
    const isHikeActive = useAppSelector(selectIsHikeActive);
    const { location } = useAppSelector(selectPermissions);

    if (hasWriteFailed) {
        const action = {
            label: t('common.retry'),
            onPress: () => runAction(({ hike }) => hike.retryWrite()),
        };
        return {
            tone: 'alarm',
            icon: 'content-save-alert-outline',
            message: t('notice.writeFailure'),
            action,
        };
    }
    if (isHikeActive && !hasPrecisePosition(location)) {
        const action = {
            label: t('notice.fixLocation'),
            onPress: () => dispatch(requestLocationIntent({ type: 'resume' })),
        };
        return { tone: 'alarm', icon: 'crosshairs-off', message: t('notice.locationLost'), action };
    }
    if (!gap) return null;
    const message = t('notice.gap', {
        duration: formatter.formatTimeSpan(gap.totalS),
        time: formatter.formatTime(gap.firstStartMs),
    });
    return {
        tone: 'caution',
        icon: 'timer-alert-outline',
        message,
        onDismiss: () => runAction(({ hike }) => hike.acknowledgeGap()),
    };
}

function useSuggestionNotice(viewport: Viewport | null): NoticeProps | null {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const runAction = useRunAction();
    const { mapStyle } = useAppSelector(selectSettings);
    const isOnline = useAppSelector(selectIsOnline);
    const dismissedNotices = useAppSelector((state) => state.ui.dismissedNotices);
    const lacksDetail =
        viewport !== null &&
        getTileZoom(viewport.camera.zoom) > OVERVIEW_ZOOM + 1 &&
        getMaxTileZoom(mapStyle, viewport.getBounds()) === OVERVIEW_ZOOM;

    const suggestions: (Omit<NoticeProps, 'message'> & {
        id: DismissibleNotice;
        applies: boolean;
    })[] = [
        {
            id: 'wrongWay',
            applies: useAppSelector(selectIsWrongWay),
            tone: 'caution',
            icon: 'swap-vertical',
            action: {
                label: t('guidance.reverse'),
                onPress: () => runAction(({ hike }) => hike.reverseGuidance()),
            },
        },
        {
            id: 'foregroundOnly',
            applies: useAppSelector(selectIsForegroundOnly),
            tone: 'caution',
            icon: 'cellphone-lock',
            action: {
                label: t('settings.keepScreenOn'),
                onPress: () => dispatch(requestScreenLock()),
            },
        },
        {
            id: 'lowDetail',
            applies: lacksDetail && isOnline,
            tone: 'info',
            icon: 'layers-outline',
            action: {
                label: t('notice.showContours'),
                onPress: () => dispatch(updateSettings({ mapStyle: 'contours' })),
            },
        },
    ];
    const suggestion = suggestions.find(
        ({ id, applies }) => applies && !dismissedNotices.includes(id),
    );
    if (!suggestion) return null;
    return {
        ...suggestion,
        message: t(`notice.suggestion.${suggestion.id}`),
        onDismiss: () => dispatch(dismissNotice(suggestion.id)),
    };
}

/** Shows only the most urgent notice, so that the map stays visible. */
export function MapNotice({ viewport }: { viewport: Viewport | null }) {
    const failure = useFailureNotice();
    const suggestion = useSuggestionNotice(viewport);
    const notice = failure ?? suggestion;
    return notice && <Notice floating {...notice} />;
}

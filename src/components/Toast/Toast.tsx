import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRunAction } from '../../providers/runtime';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { hideToast } from '../../store/uiSlice';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { Row } from '../Layout/Layout';
import { styles } from './style';

const DEFAULT_DURATION_MS = 6000;

export function Toast({ isOverMap }: { isOverMap: boolean }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const runAction = useRunAction();
    const insets = useSafeAreaInsets();
    const toast = useAppSelector((state) => state.ui.toast);

    useEffect(() => {
        if (!toast) return;
        // The keyboard would cover the toast.
        Keyboard.dismiss();
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(
            () => dispatch(hideToast()),
            toast.durationMs ?? DEFAULT_DURATION_MS,
        );
        return () => clearTimeout(timer);
    }, [dispatch, toast]);

    if (!toast) return null;
    const undoGuidanceChange = () => {
        dispatch(hideToast());
        return runAction(({ hike }) => hike.undoGuidanceReplacement());
    };
    return (
        <Row
            role="status"
            style={[styles.toast, isOverMap && styles.overMap, { marginBottom: insets.bottom }]}
        >
            <AppText fill variant="small" color="white" style={styles.message}>
                {toast.message}
            </AppText>
            {toast.canUndoGuidance ? (
                <Button variant="plainMint" label={t('common.undo')} onPress={undoGuidanceChange} />
            ) : (
                <IconButton
                    variant="plainWhite"
                    icon="close"
                    label={t('common.dismiss')}
                    onPress={() => dispatch(hideToast())}
                />
            )}
        </Row>
    );
}

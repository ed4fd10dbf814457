import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../providers/confirmation';
import { useRunAction } from '../providers/runtime';
import type { Services } from '../services/createServices';
import { useAppDispatch } from '../store/hooks';
import { closeSheet } from '../store/uiSlice';

/** Returns a function that runs `deleteRecord` once the user has confirmed it. */
export function useDeleteConfirmation() {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirmation();
    const runAction = useRunAction();
    return async (name: string, deleteRecord: (services: Services) => Promise<void>) => {
        const isConfirmed = await requestConfirmation({
            title: t('confirm.deleteTitle', { name }),
            body: t('confirm.deleteBody'),
            confirmLabel: t('common.delete'),
        });
        if (!isConfirmed) return;
        dispatch(closeSheet());
        await runAction(deleteRecord);
    };
}

import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../providers/confirmation';

export function useDiscardConfirmation(): () => Promise<boolean> {
    const { t } = useTranslation();
    const requestConfirmation = useConfirmation();
    return () =>
        requestConfirmation({
            title: t('confirm.discardTitle'),
            body: t('confirm.discardBody'),
            confirmLabel: t('common.discard'),
        });
}

import { useTranslation } from 'react-i18next';
import { Sheet } from '../Sheet/Sheet';
import { AlertSettings } from './AlertSettings';

export function AlertsSheet() {
    const { t } = useTranslation();
    return (
        <Sheet title={t('alerts.title')}>
            <AlertSettings />
        </Sheet>
    );
}

import { useTranslation } from 'react-i18next';
import { useServices } from '../../providers/runtime';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../Button/Button';
import { ProgressBar } from '../ProgressBar/ProgressBar';
import { Dialog } from './Dialog';

export function OperationDialog() {
    const { t } = useTranslation();
    const { operations } = useServices();
    const operation = useAppSelector((state) => state.service.operation);
    if (!operation) return null;

    const title = t(`operation.${operation.kind}`);
    const cancelOperation = () => operations.cancelOperation();
    return (
        <Dialog title={title} onCancel={cancelOperation}>
            <ProgressBar label={title} fraction={operation.progress} />
            <Button variant="tonal" label={t('common.cancel')} onPress={cancelOperation} />
        </Dialog>
    );
}

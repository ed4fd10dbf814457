import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmationContext, type ConfirmationRequest } from '../../providers/confirmation';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Column, Row } from '../Layout/Layout';
import { Dialog } from './Dialog';

interface PendingConfirmation extends ConfirmationRequest {
    resolve(isConfirmed: boolean): void;
}

export function ConfirmationHost({ children }: { children: ReactNode }) {
    const { t } = useTranslation();
    const [pending, setPending] = useState<PendingConfirmation | null>(null);
    const requestConfirmation = useCallback((request: ConfirmationRequest) => {
        Keyboard.dismiss();
        return new Promise<boolean>((resolve) => setPending({ ...request, resolve }));
    }, []);
    const submitAnswer = (isConfirmed: boolean) => {
        pending?.resolve(isConfirmed);
        setPending(null);
    };

    return (
        <ConfirmationContext value={requestConfirmation}>
            <Column fill aria-hidden={pending !== null} collapsable={false}>
                {children}
            </Column>
            {pending && (
                <Dialog title={pending.title} onCancel={() => submitAnswer(false)}>
                    <AppText color="secondaryText">{pending.body}</AppText>
                    <Row wrap>
                        <Button
                            grow
                            variant="tonal"
                            label={t('common.cancel')}
                            onPress={() => submitAnswer(false)}
                        />
                        <Button
                            grow
                            variant="alarm"
                            label={pending.confirmLabel}
                            onPress={() => submitAnswer(true)}
                        />
                    </Row>
                </Dialog>
            )}
        </ConfirmationContext>
    );
}

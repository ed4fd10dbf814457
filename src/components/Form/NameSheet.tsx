import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeText } from '../../model/text';
import { useServices } from '../../providers/runtime';
import { runIsolated } from '../../services/events';
import { Button } from '../Button/Button';
import { Sheet } from '../Sheet/Sheet';
import { MAX_NAME_LENGTH, TextField } from './TextField';

interface Props {
    title: string;
    initialName: string;
    submitLabel?: string;
    onSubmit(name: string): Promise<void>;
    onClose?(): void;
}

export function NameSheet({ title, initialName, submitLabel, onSubmit, onClose }: Props) {
    const { t } = useTranslation();
    const { events } = useServices();
    const [input, setInput] = useState(initialName);
    const [isSaving, setIsSaving] = useState(false);
    const name = normalizeText(input);

    const submitName = async () => {
        if (name === '' || isSaving) return;
        setIsSaving(true);
        await runIsolated(events, () => onSubmit(name));
        setIsSaving(false);
    };
    return (
        <Sheet title={title} hasUnsavedChanges={input !== initialName} onClose={onClose}>
            <TextField
                label={t('common.name')}
                value={input}
                error={name === '' ? t('common.nameRequired') : undefined}
                maxLength={MAX_NAME_LENGTH}
                selectTextOnFocus
                onChangeText={setInput}
                onSubmitEditing={submitName}
            />
            <Button
                label={submitLabel ?? t('common.save')}
                loading={isSaving}
                onPress={submitName}
            />
        </Sheet>
    );
}

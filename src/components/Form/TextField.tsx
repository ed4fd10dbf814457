import { useContext } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useIsRightToLeft, useViewPorts } from '../../providers/runtime';
import { useColors } from '../../theme/useColors';
import { AlertText } from '../AppText/AlertText';
import { AppText, MAX_FONT_SCALE } from '../AppText/AppText';
import { Column } from '../Layout/Layout';
import { LEFT_TO_RIGHT_STYLE } from '../Layout/style';
import { IsInsideSheetContext } from '../Sheet/Sheet';
import { useStyles } from './style';

export const MAX_NAME_LENGTH = 200;

interface InputProps extends TextInputProps {
    label: string;
    /** For coordinates and keys, which read left to right in every language. */
    isCode?: boolean;
}

export function BareInput({ label, isCode, style, ...inputProps }: InputProps) {
    const styles = useStyles();
    const colors = useColors();
    const { SheetTextInput } = useViewPorts();
    const Input = useContext(IsInsideSheetContext) ? SheetTextInput : TextInput;
    const isRightAligned = useIsRightToLeft() && !isCode;
    return (
        <Input
            aria-label={label}
            placeholderTextColor={colors.secondaryText}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            autoCorrect={!isCode}
            autoCapitalize={isCode ? 'none' : 'sentences'}
            {...inputProps}
            style={[
                styles.input,
                isRightAligned ? styles.rightAligned : styles.leftAligned,
                // Android ignores `writingDirection` and would swap latitude and longitude in Arabic.
                isCode && LEFT_TO_RIGHT_STYLE,
                style,
            ]}
        />
    );
}

export function TextField({
    error,
    hint,
    ...inputProps
}: InputProps & { error?: string; hint?: string }) {
    const styles = useStyles();
    return (
        <Column gap="xs">
            <AppText variant="caption" color="secondaryText">
                {inputProps.label}
            </AppText>
            <BareInput
                {...inputProps}
                style={[
                    styles.outlined,
                    inputProps.multiline && styles.multiline,
                    error !== undefined && styles.invalid,
                ]}
            />
            {error !== undefined && (
                <AlertText variant="caption" color="danger">
                    {error}
                </AlertText>
            )}
            {error === undefined && hint !== undefined && (
                <AppText variant="caption" color="secondaryText">
                    {hint}
                </AppText>
            )}
        </Column>
    );
}

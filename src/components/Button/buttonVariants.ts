import type { ColorName } from '../../theme/colors';

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

export const BUTTON_VARIANTS = {
    primary: { background: 'primary', foreground: 'onPrimary' },
    /** On a card or a sheet. */
    tonal: { background: 'background', foreground: 'primary' },
    tonalDanger: { background: 'background', foreground: 'danger' },
    /** On the page background. */
    card: { background: 'card', foreground: 'primary' },
    cardDanger: { background: 'card', foreground: 'danger' },
    plain: { background: null, foreground: 'primary' },
    plainDanger: { background: null, foreground: 'danger' },
    alarm: { background: 'alarm', foreground: 'white' },
    onAlarm: { background: 'alarmInset', foreground: 'white' },
    onAlarmInverse: { background: 'white', foreground: 'alarm' },
    plainWhite: { background: null, foreground: 'white' },
    plainBlack: { background: null, foreground: 'black' },
    plainMint: { background: null, foreground: 'mint' },
    map: { background: 'petrol', foreground: 'white' },
    selected: { background: 'mint', foreground: 'black' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

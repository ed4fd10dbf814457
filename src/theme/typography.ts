import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_700Bold } from '@expo-google-fonts/rubik/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Rubik_400Regular, Rubik_500Medium, Rubik_700Bold };
export const FONTS = {
    regular: 'Rubik_400Regular',
    medium: 'Rubik_500Medium',
    bold: 'Rubik_700Bold',
};

export const TEXT_VARIANTS = {
    title: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40 },
    heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
    subheading: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 24 },
    label: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
    smallLabel: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
    small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
    captionLabel: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
    footnote: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14 },
    figure: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 26, fontVariant: ['tabular-nums'] },
    largeFigure: {
        fontFamily: FONTS.bold,
        fontSize: 36,
        lineHeight: 42,
        fontVariant: ['tabular-nums'],
    },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The same in the light and the dark theme. */
export const BRAND_COLORS = {
    petrol: '#264653',
    mint: '#78DBC8',
    alarm: '#BE2F5B',
    alarmInset: '#98264A',
    caution: '#F59E0B',
    chart: '#2A9D87',
    routeAhead: '#00B0FF',
    routeAheadCasing: '#1C68D1',
    routeWalked: '#BBBDBF',
    routeWalkedCasing: '#8C8F91',
    white: '#FFFFFF',
    black: '#0D0E0E',
    scrim: 'rgba(13, 14, 14, 0.36)',
    mapLabelBackground: 'rgba(255, 255, 255, 0.8)',
};

export const LIGHT_COLORS = {
    ...BRAND_COLORS,
    background: '#E4ECEA',
    card: '#FFFFFF',
    text: '#0D0E0E',
    secondaryText: '#55666B',
    border: '#DCE4E3',
    primary: '#264653',
    onPrimary: '#FFFFFF',
    success: '#207665',
    danger: '#BE2F5B',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
    ...BRAND_COLORS,
    background: '#0D0E0E',
    card: '#1F2937',
    text: '#FFFFFF',
    secondaryText: '#A9B8BC',
    border: '#33404F',
    primary: '#78DBC8',
    onPrimary: '#0D0E0E',
    success: '#78DBC8',
    danger: '#FF8FAE',
};

/** Black or white, whichever is legible on the `#RRGGBB` colour `background`. */
export function getContrastColorName(background: string): 'black' | 'white' {
    const rgb = parseInt(background.slice(1), 16);
    const brightness = 0.299 * (rgb >> 16) + 0.587 * ((rgb >> 8) & 0xff) + 0.114 * (rgb & 0xff);
    return brightness > 145 ? 'black' : 'white';
}

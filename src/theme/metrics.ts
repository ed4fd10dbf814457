export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { button: 8, card: 12, sheet: 20 };
export const TOUCH_SIZE = 48;
export const FLOATING_SHADOW = { boxShadow: '0 2px 8px rgba(13, 14, 14, 0.22)' };
export const PRESSED_STYLE = { opacity: 0.6 };
export const DISABLED_STYLE = { opacity: 0.45 };
export const FILL_PARENT = { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0 } as const;
export const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

/** An invisible layer of the base style: tiles go below it and overlays above. */
export const OVERLAY_ANCHOR = {
    id: 'overlay-anchor',
    type: 'background',
    layout: { visibility: 'none' },
} as const;

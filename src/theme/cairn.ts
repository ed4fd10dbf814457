/** The app's mark in a 100 × 100 box: three stones and a round top stone. */
export const CAIRN_STONES = [
    { x: 10, y: 76, width: 80, height: 23, rx: 11.5, transform: 'rotate(0)' },
    { x: 25, y: 50, width: 58, height: 22, rx: 11, transform: 'rotate(-4 54 61)' },
    { x: 31, y: 27, width: 39, height: 19, rx: 9.5, transform: 'rotate(4 50 36)' },
];

export const CAIRN_TOP_STONE = { cx: 52, cy: 12, r: 11 };

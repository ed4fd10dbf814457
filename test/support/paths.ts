function createCircle(radiusM, [eastM, northM] = [0, 0]) {
    return Array.from({ length: 61 }, (_point, index) => {
        const angle = (index / 60) * 2 * Math.PI;
        return [eastM + radiusM * Math.sin(angle), northM + radiusM * (1 - Math.cos(angle))];
    });
}

const STEM = [
    [0, 0],
    [30, 150],
    [-20, 300],
    [0, 450],
];

/** Metres east and north of the origin. */
export const PATHS = {
    straight: [
        [0, 0],
        [0, 1000],
    ],
    loop: createCircle(200),
    outAndBack: [...STEM, ...[...STEM].reverse()],
    lollipop: [...STEM, ...createCircle(100, [0, 450]), ...[...STEM].reverse()],
    figureEight: [
        [0, 0],
        [150, 100],
        [-150, 400],
        [0, 500],
        [150, 400],
        [-150, 100],
        [0, 0],
    ],
    threeLaps: [1, 2, 3].flatMap(() => createCircle(70)),
    switchbacks: Array.from({ length: 12 }, (_point, index) => [(index % 2) * 90, index * 12]),
};

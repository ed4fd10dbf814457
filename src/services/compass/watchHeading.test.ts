import { watchHeading } from './watchHeading';

async function collectHeadings(sensors, hasLocationPermission) {
    const headings = [];
    await watchHeading(
        { isAvailable: async () => true, ...sensors },
        hasLocationPermission,
        (heading) => headings.push(heading),
    );
    return headings;
}

test('the heading passes north the short way', async () => {
    const watchSystemHeading = async (onHeading) =>
        [350, 10, 340].forEach((degrees) => onHeading({ degrees }));
    expect(await collectHeadings({ watchSystemHeading }, true)).toEqual([
        { degrees: 350 },
        { degrees: 370 },
        { degrees: 340 },
    ]);
});

test.each([
    [-40, false],
    [-200, true],
])(
    'without permission a vertical field of %d µT is magnetic with needsCalibration %s',
    async (z, needsCalibration) => {
        const watchVectors = (onVectors) => onVectors({ x: -20, y: 0, z }, { x: 0, y: 0, z: 1 });
        expect(await collectHeadings({ watchVectors }, false)).toEqual([
            { degrees: 90, reference: 'magnetic', needsCalibration },
        ]);
    },
);

test('a phone without sensors gives no subscription', async () => {
    expect(await watchHeading({ isAvailable: async () => false }, true, jest.fn())).toBeNull();
});

import { downsampleProfile } from './elevationProfile';

test('downsampling keeps a summit that is one sample wide', () => {
    const distancesM = Array.from({ length: 10_000 }, (_sample, index) => index);
    const { elevationsM } = downsampleProfile({
        distancesM,
        elevationsM: distancesM.map((distanceM) => (distanceM === 4321 ? 900 : 500)),
    });
    expect(elevationsM.length).toBeLessThan(250);
    expect(Math.max(...elevationsM)).toBe(900);
});

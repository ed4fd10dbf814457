import { getBounds } from './bounds';
import { fitCamera, Viewport } from './viewport';

const SIZE = { width: 400, height: 800 };

test('with a bearing of 90° east is at the top', () => {
    const { x, y } = new Viewport(
        { lat: 46, lon: 8, zoom: 12, bearingDeg: 90 },
        SIZE,
    ).toScreenPoint({ lat: 46, lon: 8.01 });
    expect([x, y]).toEqual([expect.closeTo(200), expect.closeTo(341.7, 1)]);
});

test('a track across the antimeridian is fitted into the padded area', () => {
    const corners = [
        { lat: -17, lon: 179.9 },
        { lat: -16.99, lon: -179.9 },
    ];
    const viewport = new Viewport(
        fitCamera(getBounds(corners), SIZE, { top: 300, bottom: 100, horizontal: 20 }),
        SIZE,
    );
    const [southWest, northEast] = corners.map((corner) => viewport.toScreenPoint(corner));
    expect([southWest.x, northEast.x, (southWest.y + northEast.y) / 2]).toEqual(
        [20, 380, 500].map((pixel) => expect.closeTo(pixel)),
    );
});

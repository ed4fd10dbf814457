/** A GPX 1.1 document around `body`. */
export function createGpx(body) {
    return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">
${body}
</gpx>`;
}

export function createTrackElement(name, points) {
    const pointElements = points.map(
        ({ lat, lon, eleM }) =>
            `<trkpt lat="${lat}" lon="${lon}">${eleM ? `<ele>${eleM}</ele>` : ''}</trkpt>`,
    );
    return `<trk><name>${name}</name><trkseg>\n${pointElements.join('\n')}\n</trkseg></trk>`;
}

const ZIGZAG = Array.from({ length: 12 }, (_point, index) => ({
    lat: 45.44 + index * 0.0012,
    lon: 14.03 + (index % 2) * 0.003 + index * 0.0006,
    eleM: 600 + index * 35,
}));

export const HUT_APPROACH_GPX = createGpx(`
<wpt lat="45.4532" lon="14.0396"><ele>985</ele><name>Hut</name><sym>Lodge</sym></wpt>
<wpt lat="45.4450" lon="14.0330"><ele>740</ele><name>Spring</name><desc>Dry in August</desc><sym>Water Source</sym></wpt>
${createTrackElement('Hut approach', ZIGZAG)}`);

export const VALLEY_ROUTE_GPX = createGpx(`<rte><name>Valley route</name>
<rtept lat="45.43" lon="14.00"/><rtept lat="45.44" lon="14.01"/><rtept lat="45.435" lon="14.03"/>
</rte>`);

export const TRUNCATED_GPX = HUT_APPROACH_GPX.slice(0, 600);

import { createLocationLinks, parseLocationLink } from './locationLinks';

const POSITION = { lat: -33.25, lon: 18.5 };

test('the web link has a marker at the position', () => {
    expect(createLocationLinks(POSITION).webUrl).toBe(
        'https://www.openstreetmap.org/?mlat=-33.25000&mlon=18.50000#map=16/-33.25000/18.50000',
    );
});

test.each([
    [createLocationLinks(POSITION).appUrl, POSITION],
    ['geo:-33.25,18.5,1085', POSITION],
    ['GEO:-33.25,18.5;crs=WGS84;u=30', POSITION],
    ['geo:-33.25%2C18.5?q=-33.25%2C+18.5', POSITION],
    ['geo:?q=-33.25, 18.5', POSITION],
    ['geo:-33.25,18.5?q=Cafe', POSITION],
    ['geo:-33.25,18.5&z=12', { ...POSITION, zoom: 11 }],
    ['geo:-33.25,18.5?z=99', { ...POSITION, zoom: 19 }],
    ['geo:0,0?q=-33.25,18.5 (Lion%27s%20Head)', { ...POSITION, name: "Lion's Head" }],
    ['geo:0,0', { lat: 0, lon: 0 }],
])('%s is read', (url, expected) => {
    expect(parseLocationLink(url)).toMatchObject(expected);
});

test.each([
    'geo:0,0?q=Table%20Mountain',
    'geo:91,18',
    'geo:-33,18;crs=moon',
    'geo:%E0%A4%A',
    'tarnway://location?lat=-33',
    'tarnway://location?lat=&lon=',
    'tarnway://location?lat=45&lon=14,5',
    'tarnway://settings',
])('%s is refused', (url) => {
    expect(parseLocationLink(url)).toBeNull();
});

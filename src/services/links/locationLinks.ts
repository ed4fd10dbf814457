import { clamp } from '../../geo/numbers';
import { isValidPosition, type LatLon } from '../../geo/sphere';
import { MAX_CAMERA_ZOOM, MIN_CAMERA_ZOOM } from '../../geo/viewport';
import { normalizeText } from '../../model/text';

export interface SharedLocation extends LatLon {
    name: string;
    /** The camera zoom that the link asks for. */
    zoom: number | null;
}

const NUMBER = String.raw`([-+]?\d+(?:\.\d+)?)`;
const POSITION = new RegExp(
    String.raw`^\s*${NUMBER}\s*,\s*${NUMBER}(?:,[-\d.]+)?\s*(?:\((.*)\))?$`,
    's',
);
const MAX_LINK_LENGTH = 2000;

export function createLocationLinks(position: LatLon): { appUrl: string; webUrl: string } {
    const [lat, lon] = [position.lat.toFixed(5), position.lon.toFixed(5)];
    return {
        appUrl: `tarnway://location?lat=${lat}&lon=${lon}`,
        webUrl: `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=16/${lat}/${lon}`,
    };
}

/** Reads a `tarnway://location` or `geo:` link. Returns null if it holds no valid position. */
export function parseLocationLink(url: string): SharedLocation | null {
    if (url.length > MAX_LINK_LENGTH) return null;
    const appLink = /^tarnway:\/*location\/?\?(.*)$/i.exec(url.trim());
    if (appLink) {
        const parameters = new URLSearchParams(appLink[1]);
        const position = `${parameters.get('lat')},${parameters.get('lon')}`;
        // A third field would be a decimal comma, which a `geo:` link reads as a height.
        return position.split(',').length === 2 ? parsePosition(position, null) : null;
    }

    const geoLink = /^geo:\/*([^?&]*)[?&]?(.*)$/i.exec(url.trim());
    if (!geoLink) return null;
    // Passing the path as a parameter percent-decodes it without throwing on a bad escape.
    const parameters = new URLSearchParams(`path=${geoLink[1]}&${geoLink[2]}`);
    const [path, ...pathParameters] = (parameters.get('path') ?? '').split(';');
    if (pathParameters.some((parameter) => /^crs=(?!wgs84$)/i.test(parameter))) return null;

    const query = parameters.get('q');
    const linkZoom = parseFloat(parameters.get('z') ?? '');
    // Links count zoom in 256-pixel tiles, the camera in 512-pixel tiles.
    const zoom = Number.isNaN(linkZoom)
        ? null
        : clamp(linkZoom - 1, MIN_CAMERA_ZOOM, MAX_CAMERA_ZOOM);
    const pathLocation = parsePosition(path, zoom);
    // With a query, a path of 0,0 is a placeholder and not a position.
    const isPlaceholder = Boolean(query) && pathLocation?.lat === 0 && pathLocation.lon === 0;
    return parsePosition(query ?? '', zoom) ?? (isPlaceholder ? null : pathLocation);
}

function parsePosition(text: string, zoom: number | null): SharedLocation | null {
    const match = POSITION.exec(text);
    if (!match) return null;
    const location = {
        lat: Number(match[1]),
        lon: Number(match[2]),
        name: normalizeText(match[3] ?? ''),
        zoom,
    };
    return isValidPosition(location) ? location : null;
}

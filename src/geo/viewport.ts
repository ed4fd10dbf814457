import { WebMercatorViewport } from '@math.gl/web-mercator';
import type { Bounds } from './bounds';
import { toLatitude, toMercatorY } from './mercator';
import { clamp } from './numbers';
import {
    type LatLon,
    METRES_PER_DEGREE,
    RADIANS_PER_DEGREE,
    unwrapDegrees,
    wrapDegrees,
} from './sphere';

export interface Camera extends LatLon {
    zoom: number;
    bearingDeg: number;
}

export interface Size {
    width: number;
    height: number;
}

export interface ScreenPoint {
    x: number;
    y: number;
}

export interface Padding {
    top: number;
    bottom: number;
    horizontal: number;
}

export const MIN_CAMERA_ZOOM = 1;
export const MAX_CAMERA_ZOOM = 19;
const MAX_FIT_ZOOM = 16;
const MAX_MAP_LATITUDE = 85.051;
/** Width of the world in pixels at camera zoom 0. */
const WORLD_SIZE = 512;

export function clampToMapLatitude(lat: number): number {
    return clamp(lat, -MAX_MAP_LATITUDE, MAX_MAP_LATITUDE);
}

export function getMetresPerPixel({ lat, zoom }: Camera): number {
    return (
        (360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) / (WORLD_SIZE * 2 ** zoom)
    );
}

export function addMargin({ top, bottom, horizontal }: Padding, margin: number): Padding {
    return { top: top + margin, bottom: bottom + margin, horizontal: horizontal + margin };
}

/** Returns the north-up camera that shows `bounds` inside the padded part of the view. */
export function fitCamera(bounds: Bounds, size: Size, padding: Padding): Camera {
    const [west, south, east, north] = bounds;
    const southY = toMercatorY(clampToMapLatitude(south));
    const northY = toMercatorY(clampToMapLatitude(north));
    const fittedPixelsPerDegree = Math.min(
        Math.max(1, size.width - 2 * padding.horizontal) / (east - west),
        Math.max(size.height / 4, size.height - padding.top - padding.bottom) / (northY - southY),
    );
    const fittedZoom = Math.log2((fittedPixelsPerDegree * 360) / WORLD_SIZE);
    const zoom = clamp(fittedZoom, MIN_CAMERA_ZOOM, MAX_FIT_ZOOM);
    const center = { lat: toLatitude((southY + northY) / 2), lon: wrapDegrees((west + east) / 2) };
    return centerCamera({ ...center, zoom, bearingDeg: 0 }, size, padding);
}

/** Shifts `camera` so that its position appears at the centre of the padded part of the view. */
export function centerCamera(camera: Camera, size: Size, padding: Padding): Camera {
    const center = new Viewport(camera, size).toPosition({
        x: size.width / 2,
        y: (size.height - padding.top + padding.bottom) / 2,
    });
    return { ...camera, ...center };
}

/** Synchronous screen projection for an unpitched map, identical for both renderers. */
export class Viewport {
    private readonly projection: WebMercatorViewport;

    constructor(
        readonly camera: Camera,
        readonly size: Size,
    ) {
        this.projection = new WebMercatorViewport({
            ...size,
            latitude: clampToMapLatitude(camera.lat),
            longitude: camera.lon,
            zoom: camera.zoom,
            bearing: camera.bearingDeg,
        });
    }

    toScreenPoint({ lat, lon }: LatLon): ScreenPoint {
        const [x, y] = this.projection.project([
            unwrapDegrees(lon, this.camera.lon),
            clampToMapLatitude(lat),
        ]);
        return { x, y };
    }

    toPosition({ x, y }: ScreenPoint): LatLon {
        const [lon, lat] = this.projection.unproject([x, y]);
        return { lat, lon: wrapDegrees(lon) };
    }

    /** Moves `position` by a distance on the screen. */
    translatePosition(position: LatLon, offset: ScreenPoint): LatLon {
        const { x, y } = this.toScreenPoint(position);
        return this.toPosition({ x: x + offset.x, y: y + offset.y });
    }

    containsPoint({ x, y }: ScreenPoint, margin: number): boolean {
        const { width, height } = this.size;
        return x >= -margin && y >= -margin && x <= width + margin && y <= height + margin;
    }

    getBounds({ top, bottom, horizontal }: Padding = { top: 0, bottom: 0, horizontal: 0 }): Bounds {
        const { width, height } = this.size;
        const corners = [horizontal, width - horizontal].flatMap((x) =>
            [top, height - bottom].map((y) => this.projection.unproject([x, y])),
        );
        const lons = corners.map(([lon]) => lon);
        const lats = corners.map(([, lat]) => clampToMapLatitude(lat));
        const west = wrapDegrees(Math.min(...lons));
        const lonSpan = Math.min(360, Math.max(...lons) - Math.min(...lons));
        return [west, Math.min(...lats), west + lonSpan, Math.max(...lats)];
    }
}

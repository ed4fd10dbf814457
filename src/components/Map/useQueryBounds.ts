import { useMemo } from 'react';
import type { Bounds } from '../../geo/bounds';
import type { Viewport } from '../../geo/viewport';

function expandToGrid([west, south, east, north]: Bounds): Bounds {
    const stepDeg = 2 ** Math.floor(Math.log2(east - west));
    const roundDown = (degrees: number) => Math.floor(degrees / stepDeg) * stepDeg;
    return [
        roundDown(west),
        roundDown(south),
        roundDown(east) + stepDeg,
        roundDown(north) + stepDeg,
    ];
}

/** The view, enlarged to a power-of-two grid, so that a small pan or zoom needs no new query. */
export function useQueryBounds(viewport: Viewport | null): Bounds | null {
    const hasViewport = viewport !== null;
    const [west, south, east, north] = hasViewport
        ? expandToGrid(viewport.getBounds())
        : [0, 0, 0, 0];
    return useMemo(
        () => (hasViewport ? [west, south, east, north] : null),
        [hasViewport, west, south, east, north],
    );
}

import { useEffect, useState } from 'react';

const OVERLAP_DURATION_MS = 500;

/**
 * MapLibre does not notice a tile file that appears while its tile is in view, so each revision
 * of the tiles needs a fresh source. Returns the revisions to mount, oldest first: the previous
 * one stays until its successor has had time to draw.
 */
export function useMountedRevisions(revision: number): number[] {
    const [revisions, setRevisions] = useState([revision]);
    if (revisions.length === 1 && revisions[0] !== revision) setRevisions([revisions[0], revision]);

    useEffect(() => {
        if (revisions.length === 1) return;
        const timer = setTimeout(() => setRevisions(revisions.slice(1)), OVERLAP_DURATION_MS);
        return () => clearTimeout(timer);
    }, [revisions]);
    return revisions;
}

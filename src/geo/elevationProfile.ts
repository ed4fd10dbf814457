import { findFloorIndex, interpolate } from './numbers';

/** Parallel arrays, ordered by distance from the start. */
export interface ElevationProfile {
    distancesM: number[];
    elevationsM: number[];
}

const BUCKET_COUNT = 120;

/** Keeps the end samples and the extremes of each distance bucket, so summits survive. */
export function downsampleProfile({ distancesM, elevationsM }: ElevationProfile): ElevationProfile {
    const sampleCount = distancesM.length;
    if (sampleCount <= 2 * BUCKET_COUNT) return { distancesM, elevationsM };

    const bucketLengthM = distancesM[sampleCount - 1] / BUCKET_COUNT;
    const keptIndices = new Set([0, sampleCount - 1]);
    let index = 0;
    while (index < sampleCount) {
        const bucketEndM = distancesM[index] + bucketLengthM;
        let [lowestIndex, highestIndex] = [index, index];
        for (; index < sampleCount && distancesM[index] <= bucketEndM; index++) {
            if (elevationsM[index] < elevationsM[lowestIndex]) lowestIndex = index;
            if (elevationsM[index] > elevationsM[highestIndex]) highestIndex = index;
        }
        keptIndices.add(lowestIndex).add(highestIndex);
    }
    const indices = [...keptIndices].sort((first, second) => first - second);
    return {
        distancesM: indices.map((keptIndex) => Math.round(distancesM[keptIndex] * 10) / 10),
        elevationsM: indices.map((keptIndex) => Math.round(elevationsM[keptIndex] * 10) / 10),
    };
}

export function isProfileDrawable({ distancesM }: ElevationProfile): boolean {
    return distancesM.length > 1 && distancesM[distancesM.length - 1] > distancesM[0];
}

export function getElevationAt(
    { distancesM, elevationsM }: ElevationProfile,
    distanceM: number,
): number {
    const index = findFloorIndex(distancesM, distanceM);
    if (index === distancesM.length - 1 || distanceM <= distancesM[0]) return elevationsM[index];
    const fraction = (distanceM - distancesM[index]) / (distancesM[index + 1] - distancesM[index]);
    return interpolate(elevationsM[index], elevationsM[index + 1], fraction);
}

/** Rise over run, averaged over 100 m because single samples are noisy. */
export function getGradientAt(profile: ElevationProfile, distanceM: number): number {
    return (
        (getElevationAt(profile, distanceM + 50) - getElevationAt(profile, distanceM - 50)) / 100
    );
}

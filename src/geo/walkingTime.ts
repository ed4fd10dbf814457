interface Effort {
    distanceM: number;
    ascentM: number;
    descentM: number;
}

const DISTANCE_M_PER_HOUR = 4000;
const ASCENT_M_PER_HOUR = 300;
const DESCENT_M_PER_HOUR = 500;

/** The rule of Alpine signposts: the longer of level and vertical time, plus half the shorter. */
export function estimateWalkingTimeS({ distanceM, ascentM, descentM }: Effort): number {
    const levelHours = distanceM / DISTANCE_M_PER_HOUR;
    const verticalHours = ascentM / ASCENT_M_PER_HOUR + descentM / DESCENT_M_PER_HOUR;
    return 3600 * (Math.max(levelHours, verticalHours) + Math.min(levelHours, verticalHours) / 2);
}

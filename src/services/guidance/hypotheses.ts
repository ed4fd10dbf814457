/** A candidate position along the route. `cost` is a negative log-likelihood; the best has 0. */
export interface Hypothesis {
    progressM: number;
    cost: number;
}

interface Candidate {
    progressM: number;
    /** From the hiker to the route at `progressM`. */
    distanceM: number;
}

const MAX_HYPOTHESIS_COUNT = 10;
const POSITION_SIGMA_M = 8;
/** Receiver error changes slowly, so fixes closer together than this are not independent. */
const CORRELATION_LENGTH_M = 25;
const MISMATCH_WEIGHT = 1.5;
const BACKWARD_COST_PER_M = 0.1;

/**
 * One Viterbi step: scores each candidate by its distance from the hiker and by the cheapest way
 * to reach it from an earlier hypothesis. `movedM` is null for the first position. Best first.
 */
export function advanceHypotheses(
    hypotheses: Hypothesis[],
    candidates: Candidate[],
    movedM: number | null,
): Hypothesis[] {
    const evidenceWeight = Math.min(1, (movedM ?? Infinity) / CORRELATION_LENGTH_M);
    const scored = candidates.map(({ progressM, distanceM }) => {
        let pathCost = Infinity;
        for (const previous of hypotheses) {
            const cost =
                previous.cost + getTransitionCost(progressM - previous.progressM, movedM ?? 0);
            if (cost < pathCost) pathCost = cost;
        }
        return { progressM, cost: pathCost + evidenceWeight * getDistanceCost(distanceM) };
    });
    scored.sort((first, second) => first.cost - second.cost);
    return scored
        .slice(0, MAX_HYPOTHESIS_COUNT)
        .map(({ progressM, cost }) => ({ progressM, cost: cost - scored[0].cost }));
}

/** Quadratic near the route and linear beyond, because the drawn line has its own errors. */
function getDistanceCost(distanceM: number): number {
    const sigmas = distanceM / POSITION_SIGMA_M;
    return sigmas <= 2 ? (sigmas * sigmas) / 2 : 2 * sigmas - 2;
}

/**
 * Progress should equal the distance moved. The cost of a mismatch is logarithmic, so a shortcut
 * stays possible and the nearer of two laps is preferred. The cost of walking backwards tells the
 * two directions of an out-and-back apart.
 */
function getTransitionCost(advanceM: number, movedM: number): number {
    const mismatchM = Math.abs(Math.abs(advanceM) - movedM);
    const mismatchCost = MISMATCH_WEIGHT * Math.log1p(mismatchM / (5 + 0.3 * movedM));
    const backwardM = advanceM < 0 ? Math.min(-advanceM, movedM, CORRELATION_LENGTH_M) : 0;
    return mismatchCost + BACKWARD_COST_PER_M * backwardM;
}

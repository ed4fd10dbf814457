/** Thrown by a weather or elevation source whose request allowance is used up. */
export class RateLimitError extends Error {}

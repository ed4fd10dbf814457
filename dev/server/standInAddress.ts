export const STAND_IN_SERVER_PORT = 8082;

/** The provider's host becomes the first path segment on the stand-in server. */
export function toStandInUrl(serverUrl: string, providerUrl: string): string {
    return providerUrl.replace('https:/', serverUrl);
}

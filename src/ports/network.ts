import type { Unsubscribe } from './subscription';

export interface Network {
    isOnline(): Promise<boolean>;
    subscribeToConnectivity(onChange: (isOnline: boolean) => void): Unsubscribe;
}

import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from '../ports/network';

function isOnline({ isConnected }: NetworkState): boolean {
    return isConnected !== false;
}

export const expoNetwork: Network = {
    isOnline: async () => isOnline(await getNetworkStateAsync()),

    subscribeToConnectivity(onChange) {
        const subscription = addNetworkStateListener((state) => onChange(isOnline(state)));
        return () => subscription.remove();
    },
};

import { onlineManager } from '@tanstack/react-query';
import * as Network from 'expo-network';

/** Makes react-query's `onlineManager`, which the whole app reads, follow the device's connectivity. */
export function watchNetwork(): void {
  onlineManager.setEventListener((setOnline) => {
    const update = (state: Network.NetworkState): void => setOnline(state.isConnected !== false);
    void Network.getNetworkStateAsync().then(update);
    const subscription = Network.addNetworkStateListener(update);
    return () => subscription.remove();
  });
}

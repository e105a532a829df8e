import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { Connectivity } from './connectivity';

export const deviceConnectivity: Connectivity = {
  async isOnline() {
    return (await getNetworkStateAsync()).isConnected !== false;
  },
  onChange(listener) {
    const subscription = addNetworkStateListener(listener);
    return () => subscription.remove();
  },
};

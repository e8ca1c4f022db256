import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../web';

// By default NetInfo requests a Google URL to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  async isConnected() {
    const { isConnected } = await NetInfo.refresh();
    // Null means unknown, and then the request itself is the test.
    return isConnected !== false;
  },
};

import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../types';

let configuredProbeUrl: string | undefined;

export const network: NetworkService = {
  subscribeToChanges(probeUrl, listener) {
    // `configure` drops every listener, so it runs only when the server changes.
    if (probeUrl !== configuredProbeUrl) {
      configuredProbeUrl = probeUrl;
      // The default probe and the OS's own both ask a public host, which hospitals block.
      NetInfo.configure({
        reachabilityUrl: probeUrl,
        reachabilityMethod: 'GET',
        reachabilityTest: async (response) => response.ok,
        useNativeReachability: false,
      });
    }
    return NetInfo.addEventListener(() => listener());
  },
};

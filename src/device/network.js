import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The default reachability probe sends requests to a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async isOnline() {
      // fetch returns a cached state, which misses changes made while the app is suspended.
      const { isConnected } = await NetInfo.refresh();
      // null means that the state is unknown.
      return isConnected !== false;
    },
  };
}

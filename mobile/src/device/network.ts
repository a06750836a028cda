import NetInfo from '@react-native-community/netinfo';

/** Calls back when the phone gains, loses or changes its network. Only our own server can say if it works. */
export function onNetworkChange(listener: () => void) {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let last: string | undefined;
  // The library also reports the network as it is at the start, and each move of its signal's strength.
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = isConnected ? type : 'none';
    if (last && last !== network) listener();
    last = network;
  });
}

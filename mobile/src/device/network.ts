import NetInfo from '@react-native-community/netinfo';

/** Calls back when the phone gains, loses or changes its network. Only our own server can say if it works. */
export function onNetworkChange(listener: () => void) {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(listener);
}

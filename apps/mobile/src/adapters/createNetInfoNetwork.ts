import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

import type { AppLifecycle } from '../services/AppLifecycle';
import { Emitter } from '../services/Emitter';
import type { Network } from '../services/Network';

export function createNetInfoNetwork(serverUrl: string, appLifecycle: AppLifecycle): Network {
  const changes = new Emitter();
  let isOnline = true;
  let networkType = NetInfoStateType.unknown;

  // The default reachability check polls a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected, type }) => {
    const isNowOnline = isConnected !== false;
    // An event also reports a change of signal strength.
    if (isNowOnline !== isOnline || type !== networkType) {
      isOnline = isNowOnline;
      networkType = type;
      changes.emit();
    }
  });
  // iOS sends no network events to an app in the background.
  appLifecycle.subscribe(() => void NetInfo.refresh());

  return { serverUrl, fetch, isOnline: () => isOnline, subscribe: changes.subscribe };
}

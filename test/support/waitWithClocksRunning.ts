import { waitFor } from '@testing-library/react-native';

const LONG_POLL = 'GET /sync/pull';

/**
 * Like `waitFor`, but advances the clocks of `devices` before each attempt, so that their delayed requests are sent.
 * A clock stops while its device awaits a response, or a slow server would reach the request's timeout.
 */
export function waitWithClocksRunning(devices, expectation) {
  return waitFor(() => {
    devices
      .filter(({ network }) => network.pendingRequests.every((request) => request === LONG_POLL))
      .forEach(({ clock }) => clock.advanceTime(1000));
    return expectation();
  });
}

import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../app/App';
import { HAS_SKIPPED_SIGN_IN } from '../features/account/signInValues';
import { openTestStores } from './openTestStores';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

export function AppOnPhone({ services }) {
  return (
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

/** Launches the whole app. A new device shows Sign-in. */
export function launchApp(services) {
  return render(<AppOnPhone services={services} />);
}

/** Launches the whole app past the first launch's Sign-in, and waits for its tab bar. */
export async function renderApp(services = createFakeServices()) {
  openTestStores(services).accountValueStore.setValue(HAS_SKIPPED_SIGN_IN, true);
  const view = launchApp(services);
  await view.findAllByText('Projects');
  return view;
}

/** Simulates a force-quit and a new launch on the same device. */
export async function restartApp(services) {
  screen.unmount();
  return renderApp(services);
}

/** Unlike `fireEvent`, this keeps the handler's microtasks, such as a form's validation, inside `act`. */
async function sendEvent(element, eventName, ...data) {
  await act(async () => {
    fireEvent(element, eventName, ...data);
  });
}

export async function pressButton(name, view = screen) {
  await sendEvent(await view.findByRole('button', { name, disabled: false }), 'press');
}

export async function enterText(label, text, view = screen) {
  await sendEvent(await view.findByLabelText(label), 'changeText', text);
}

/** A tab has the role `tab` on Android and `button` on iOS. The tab bar is the last element of the screen. */
export async function openTab(name, view = screen) {
  const matches = await view.findAllByRole(/^(tab|button)$/, { name });
  await sendEvent(matches.at(-1), 'press');
}

import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../../testing/renderApp';

/** Opens the tracker of an active project, and waits until it is complete. */
export async function openTracker(projectName, view = screen) {
  await openTab('Projects', view);
  await pressButton(projectName, view);
  await view.findByRole('button', { name: 'Start hands-free' });
}

export async function chooseMenuItem(name, view = screen) {
  await pressButton('Project menu', view);
  await pressButton(name, view);
}

import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton } from '../../../testing/renderApp';

/** Opens the tracker of an active project, and waits until it is complete. */
export async function openTracker(projectName, view = screen) {
  await openTab('Projects', view);
  await pressButton(projectName, view);
  await view.findByRole('button', { name: 'Start hands-free' });
}

export async function addNote(text, view = screen) {
  await pressButton('Note', view);
  await enterText('Your note', text, view);
  await pressButton('Save note', view);
}

export async function chooseMenuItem(name, view = screen) {
  await pressButton('Project menu', view);
  await pressButton(name, view);
}

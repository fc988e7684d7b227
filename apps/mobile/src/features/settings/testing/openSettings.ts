import { openTab, pressButton } from '../../../testing/renderApp';

export async function openSettings() {
  await openTab('Home');
  await pressButton('Settings');
}

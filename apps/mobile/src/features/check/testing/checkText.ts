import { enterText, openTab, pressButton } from '../../../testing/renderApp';

export async function openCheck() {
  await openTab('AI Studio');
  await pressButton('Check');
}

export async function checkText(text) {
  await openCheck();
  await enterText('Pattern text', text);
  await pressButton('Check pattern');
}

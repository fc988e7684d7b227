import { openTab, pressButton } from '../../../testing/renderApp';

export async function openMyPatterns() {
  await openTab('AI Studio');
  await pressButton('My patterns');
}

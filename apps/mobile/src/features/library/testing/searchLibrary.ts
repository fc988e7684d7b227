import { enterText, openTab } from '../../../testing/renderApp';

export async function searchLibrary(title) {
  await openTab('Library');
  await enterText('Search by title', title);
}

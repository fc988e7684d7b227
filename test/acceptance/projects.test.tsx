import { openTab, renderApp } from '@crochet/mobile/src/testing/renderApp';
import { screen } from '@testing-library/react-native';

it('Empty account, Projects tab', async () => {
  await renderApp();

  await openTab('Projects');

  expect(screen.getByRole('heading', { name: 'No projects yet' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'New project' })).toBeVisible();
  expect(screen.queryByRole('heading', { name: /^(Active|Paused|Finished)$/ })).toBeNull();
});

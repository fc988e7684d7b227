import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { storeProject } from '@crochet/mobile/src/features/tracker/testing/builders';
import { BLANKET } from '@crochet/mobile/src/features/tracker/testing/patternTexts';
import { openTab, pressButton, renderApp, restartApp } from '@crochet/mobile/src/testing/renderApp';
import { screen } from '@testing-library/react-native';

it('Empty account, Projects tab', async () => {
  await renderApp();

  await openTab('Projects');

  expect(screen.getByRole('heading', { name: 'No projects yet' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'New project' })).toBeVisible();
  expect(screen.queryByRole('heading', { name: /^(Active|Paused|Finished)$/ })).toBeNull();
});

it('Row counter persistence', async () => {
  const services = createFakeServices();
  storeProject(services, { text: BLANKET, rowNumber: 12 });
  await renderApp(services);
  await openTab('Projects');
  await pressButton('Ridge Blanket');

  await pressButton('Next row');
  await pressButton('Next row');
  await pressButton('Next row');
  await restartApp(services);
  await openTab('Projects');
  await pressButton('Ridge Blanket');

  expect(screen.getByText('Row 15 · pattern row 3 · repeat 4')).toBeVisible();
  expect(screen.getByLabelText('Chart, row 15 highlighted')).toBeVisible();
});

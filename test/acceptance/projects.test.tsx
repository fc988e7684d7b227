import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { storePattern, storeProject } from '@crochet/mobile/src/features/tracker/testing/builders';
import { BALL, BLANKET } from '@crochet/mobile/src/features/tracker/testing/patternTexts';
import { enterText, openTab, pressButton, renderApp, restartApp } from '@crochet/mobile/src/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { createSignedInServices } from '../support/createDeviceServices';
import { setUpServer } from '../support/setUpServer';

const server = setUpServer();

async function openProjects(arrange = () => {}) {
  const services = createFakeServices();
  arrange(services);
  await renderApp(services);
  await openTab('Projects');
}

async function chooseScarfAction(action) {
  await openProjects((services) => storeProject(services, { name: 'Scarf', rowNumber: 12 }));
  await pressButton('Options for Scarf');
  await pressButton(action);
}

it('Empty account, Projects tab', async () => {
  await renderApp(await createSignedInServices(server));

  await openTab('Projects');

  expect(screen.getByRole('heading', { name: 'No projects yet' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'New project' })).toBeVisible();
  expect(screen.queryByRole('heading', { name: /^(Active|Paused|Finished)$/ })).toBeNull();
});

it('Row counter persistence', async () => {
  const services = await createSignedInServices(server);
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

it('starts a blank project at row 1', async () => {
  await openProjects();

  await pressButton('New project');
  await enterText('Project name', 'Dishcloth');
  await pressButton('Start blank');

  expect(screen.getByLabelText('Chart, row 1 highlighted')).toBeVisible();
});

it('starts a project from a stored pattern', async () => {
  await openProjects((services) => storePattern(services, BALL));

  await pressButton('New project');
  await pressButton('Ball');

  expect(screen.getByText('Round 1 of 19')).toBeVisible();
});

it('renames a project', async () => {
  await chooseScarfAction('Rename');

  await enterText('Project name', ' Winter scarf ');
  await pressButton('Save name');

  expect(screen.getByRole('button', { name: 'Winter scarf' })).toBeVisible();
});

it.each([
  ['Pause', 'Paused'],
  ['Mark as finished', 'Finished'],
])('"%s" moves a project to the section %s', async (action, heading) => {
  await chooseScarfAction(action);

  expect(screen.getByRole('heading', { name: /^(Active|Paused|Finished)$/ })).toHaveTextContent(heading);
});

it('counts in a paused project only after it is resumed', async () => {
  await chooseScarfAction('Pause');
  await pressButton('Scarf');
  expect(screen.getByRole('button', { name: 'Next row' })).toBeDisabled();

  await pressButton(/Tap to resume/);
  await pressButton('Next row');

  expect(screen.getByText('Row 13')).toBeVisible();
});

it('deletes a project after a confirmation', async () => {
  await chooseScarfAction('Delete');

  await pressButton('Delete project');

  expect(screen.getByRole('heading', { name: 'No projects yet' })).toBeVisible();
});

it('restores a deleted project with its position', async () => {
  await chooseScarfAction('Delete');
  await pressButton('Delete project');

  await pressButton('Recently deleted');
  await pressButton('Restore Scarf');

  expect(screen.getByText('Row 12')).toBeVisible();
});

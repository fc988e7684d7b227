import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { screen } from '@testing-library/react-native';

import { openTestStores } from '../../testing/openTestStores';
import { enterText, openTab, pressButton, renderApp } from '../../testing/renderApp';
import { createPattern, storeProject } from '../tracker/testing/builders';
import { BALL } from '../tracker/testing/patternTexts';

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

it('starts a blank project at row 1', async () => {
  await openProjects();

  await pressButton('New project');
  await enterText('Project name', 'Dishcloth');
  await pressButton('Start blank');

  expect(screen.getByLabelText('Chart, row 1 highlighted')).toBeVisible();
});

it('starts a project from a stored pattern', async () => {
  await openProjects((services) => openTestStores(services).recordStore.createRecord('pattern', createPattern(BALL)));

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

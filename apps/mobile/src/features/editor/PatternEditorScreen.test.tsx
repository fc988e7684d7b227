import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton, renderApp } from '../../testing/renderApp';
import { storeProject } from '../tracker/testing/builders';

it("keeps a project's position and note on their row when a missing row is inserted before it", async () => {
  const services = createFakeServices();
  storeProject(services, { name: 'Scarf', text: 'Row 1: sc 10 (10)\nRow 2: hdc 10 (10)', rowNumber: 2 });
  await renderApp(services);
  await openTab('Projects');
  await pressButton('Scarf');
  await pressButton('Note');
  await enterText('Your note', 'Keep it loose');
  await pressButton('Save note');

  await pressButton('Project menu');
  await pressButton('Correct this row');
  await pressButton('Edit the whole pattern');
  await enterText('Rows and steps, one on each line', 'Row 1: sc 10 (10)\nRow 2: dc 10 (10)\nRow 3: hdc 10 (10)');
  await pressButton('Save pattern');

  expect(await screen.findByText('Row 3 of 3')).toBeVisible();
  expect(screen.getByText('Keep it loose')).toBeVisible();
});

it('opens at the current row from the tracker', async () => {
  const services = createFakeServices();
  storeProject(services, {
    name: 'Scarf',
    text: 'Row 1: sc 9 (9)\nRows 2-3: hdc 9 (9)\nRow 4: dc 9 (9)',
    rowNumber: 3,
  });
  await renderApp(services);
  await openTab('Projects');
  await pressButton('Scarf');

  await pressButton('Project menu');
  await pressButton('Correct this row');

  expect(await screen.findByLabelText('Your correction')).toHaveDisplayValue('Rows 2-3: hdc 9 (9)');
});

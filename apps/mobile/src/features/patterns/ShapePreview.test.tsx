import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { screen } from '@testing-library/react-native';

import { openTestStores } from '../../testing/openTestStores';
import { pressButton, renderApp } from '../../testing/renderApp';
import { createPattern } from '../tracker/testing/builders';
import { openMyPatterns } from './testing/openMyPatterns';

const DISHCLOTH = `Dishcloth

Gauge: 20 sts and 20 rows = 10 cm in sc

Ch 41.
Row 1: Sc in 2nd ch from hook and in each ch across, turn. (40)
Rows 2-50: Ch 1, sc in each st across, turn. (40)`;

it('shows the shape and the size of a pattern without an image', async () => {
  const services = createFakeServices();
  const pattern = createPattern(DISHCLOTH);
  openTestStores(services).recordStore.saveRecord('pattern', pattern.id, pattern);
  await renderApp(services);
  await openMyPatterns();

  await pressButton('Dishcloth');

  expect(await screen.findByRole('img', { name: 'Shape of the piece, Width 20 cm, Length 25 cm' })).toBeVisible();
});

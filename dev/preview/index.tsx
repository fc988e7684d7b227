import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { burntToasts } from '@crochet/mobile/src/adapters/burntToasts';
import { expoClipboard } from '@crochet/mobile/src/adapters/expoClipboard';
import { mmkvStorage } from '@crochet/mobile/src/adapters/mmkvStorage';
import { systemClock } from '@crochet/mobile/src/adapters/systemClock';
import { App } from '@crochet/mobile/src/app/App';
import type { Services } from '@crochet/mobile/src/services/Services';
import { Toaster } from 'burnt/web';
import { registerRootComponent } from 'expo';

/** The real adapter where it works in a browser, and a fake elsewhere. */
const services: Services = {
  ...createFakeServices(),
  clipboard: expoClipboard,
  clock: systemClock,
  storage: mmkvStorage,
  toasts: burntToasts,
};

registerRootComponent(() => (
  <>
    <App services={services} />
    <Toaster position="top-center" />
  </>
));

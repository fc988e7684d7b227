import { createFakeServices } from '@crochet/fakes/createFakeServices';
import { FakeAdBanner } from '@crochet/fakes/FakeAdBanner';
import { FakeAds } from '@crochet/fakes/FakeAds';
import { FakeNetwork } from '@crochet/fakes/FakeNetwork';
import { FakeVoiceRecorder } from '@crochet/fakes/FakeVoiceRecorder';
import { bundledCatalog } from '@crochet/mobile/catalog';
import { burntToasts } from '@crochet/mobile/src/adapters/burntToasts';
import { expoClipboard } from '@crochet/mobile/src/adapters/expoClipboard';
import { ExpoStitchVideo } from '@crochet/mobile/src/adapters/ExpoStitchVideo';
import { mmkvStorage } from '@crochet/mobile/src/adapters/mmkvStorage';
import { nativeAppLifecycle } from '@crochet/mobile/src/adapters/nativeAppLifecycle';
import { nativeLinks } from '@crochet/mobile/src/adapters/nativeLinks';
import { systemClock } from '@crochet/mobile/src/adapters/systemClock';
import { App } from '@crochet/mobile/src/app/App';
import type { Services } from '@crochet/mobile/src/services/Services';
import { Toaster } from 'burnt/web';
import { registerRootComponent } from 'expo';
import { type ReactElement, use } from 'react';

import { BrowserFileSystem } from './BrowserFileSystem';
import { createBrowserFileServices } from './createBrowserFileServices';

const files = new BrowserFileSystem();
const fileLoading = files.loadFiles();

// `navigator.onLine` is false on a machine that has only loopback, so only its changes are followed.
const network = new FakeNetwork(process.env.EXPO_PUBLIC_API_URL);
addEventListener('offline', () => network.setAirplaneMode(true));
addEventListener('online', () => network.setAirplaneMode(false));

// On a phone every focused view can be measured. The checkbox inside a browser's Switch cannot.
Object.assign(HTMLInputElement.prototype, { measureInWindow: () => undefined });

/** The real adapter where it works in a browser, and a fake elsewhere. */
const services: Services = {
  ...createFakeServices(),
  ...createBrowserFileServices(files),
  ads: new FakeAds(FakeAdBanner),
  appLifecycle: nativeAppLifecycle,
  bundledCatalog,
  clipboard: expoClipboard,
  clock: systemClock,
  links: nativeLinks,
  network,
  secureStorage: mmkvStorage.openStorage('secure'),
  StitchVideo: ExpoStitchVideo,
  storage: mmkvStorage,
  toasts: burntToasts,
  voiceRecorder: new FakeVoiceRecorder(files),
};

function Preview(): ReactElement {
  use(fileLoading);
  return (
    <>
      <App services={services} />
      <Toaster position="top-center" />
    </>
  );
}

registerRootComponent(Preview);

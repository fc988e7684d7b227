import { FakeAdBanner } from '@crochet/fakes/FakeAdBanner';
import { FakeAds } from '@crochet/fakes/FakeAds';
import { FakeBilling } from '@crochet/fakes/FakeBilling';
import { createNativeServices } from '@crochet/mobile/src/adapters/createNativeServices';
import { App } from '@crochet/mobile/src/app/App';
import { registerRootComponent } from 'expo';

const nativeServices = createNativeServices();
const services = {
  ...nativeServices,
  ads: nativeServices.ads ?? new FakeAds(FakeAdBanner),
  billing: new FakeBilling(),
};

registerRootComponent(() => <App services={services} />);

import { createNativeServices } from '@crochet/mobile/src/adapters/createNativeServices';
import { App } from '@crochet/mobile/src/app/App';
import { registerRootComponent } from 'expo';

const services = createNativeServices();

registerRootComponent(() => <App services={services} />);

import { registerRootComponent } from 'expo';

import { createNativeServices } from './src/adapters/createNativeServices';
import { App } from './src/app/App';

const services = createNativeServices();

registerRootComponent(() => <App services={services} />);

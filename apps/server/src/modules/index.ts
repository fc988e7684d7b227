export { configModule } from './config/configModule';
export { healthModule } from './health/healthModule';

export { accountModule } from './account/accountModule';
export { authModule } from './auth/authModule';
export { configModule } from './config/configModule';
export { healthModule } from './health/healthModule';
export { mediaModule } from './media/mediaModule';
export { pagesModule } from './pages/pagesModule';
export { rateLimitsModule } from './rateLimits/rateLimitsModule';
export { syncModule } from './sync/syncModule';

import { browserServices } from './src/services/browserServices';
import { startConsole } from './src/startConsole';

startConsole(browserServices(location.origin));

// A page served over plain HTTP has no service workers.
if (isSecureContext) void navigator.serviceWorker.register('/app/service-worker.js');

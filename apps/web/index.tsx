import { browserServices } from './src/services/browserServices';
import { startConsole } from './src/startConsole';

startConsole(browserServices(location.origin));

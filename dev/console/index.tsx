import { browserServices } from '@drumbun/web/src/services/browserServices';
import { startConsole } from '@drumbun/web/src/startConsole';
import axios from 'axios';
import { simulatedLocator } from './simulatedLocator';

// Metro serves the app from another port than the API, and the refresh cookie has to cross.
axios.defaults.withCredentials = true;

const services = browserServices(String(process.env.EXPO_PUBLIC_API_URL));

startConsole({ ...services, locator: simulatedLocator(services.api) });

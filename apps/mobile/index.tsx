import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Root } from './src/Root';
import { reportCrashes } from './src/services/phone/crashReports';
import { phoneServices } from './src/services/phone/phoneServices';

reportCrashes(Constants.expoConfig?.extra?.sentryDsn);

const services = phoneServices();

registerRootComponent(() => <Root services={services} />);

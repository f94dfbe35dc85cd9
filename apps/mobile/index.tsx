import { registerRootComponent } from 'expo';
import { Root } from './src/Root';
import { phoneServices } from './src/services/phone/phoneServices';

const services = phoneServices();

registerRootComponent(() => <Root services={services} />);

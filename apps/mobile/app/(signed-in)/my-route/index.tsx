export { MyRouteScreen as default } from '../../../src/features/driver/screen/MyRouteScreen';

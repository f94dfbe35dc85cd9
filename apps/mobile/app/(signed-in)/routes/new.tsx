export { NewRouteScreen as default } from '../../../src/features/route-builder/screen/NewRouteScreen';

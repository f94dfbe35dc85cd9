export { RouteScreen as default } from '../../../../src/features/route-builder/screen/RouteScreen';

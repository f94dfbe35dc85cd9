export { RoutesScreen as default } from '../../../src/features/routes/screen/RoutesScreen';

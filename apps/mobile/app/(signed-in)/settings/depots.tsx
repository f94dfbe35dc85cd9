export { DepotsScreen as default } from '../../../src/features/fleet/screen/DepotsScreen';

export { VansScreen as default } from '../../../src/features/fleet/screen/VansScreen';

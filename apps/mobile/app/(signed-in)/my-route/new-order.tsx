export { DoorOrderScreen as default } from '../../../src/features/driver/screen/DoorOrderScreen';

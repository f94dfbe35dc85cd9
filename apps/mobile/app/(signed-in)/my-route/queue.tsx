export { QueueScreen as default } from '../../../src/features/driver/screen/QueueScreen';

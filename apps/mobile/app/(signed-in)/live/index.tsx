export { LiveScreen as default } from '../../../src/features/live/screen/LiveScreen';

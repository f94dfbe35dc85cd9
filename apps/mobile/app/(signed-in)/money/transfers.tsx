export { TransfersScreen as default } from '../../../src/features/money/screen/TransfersScreen';

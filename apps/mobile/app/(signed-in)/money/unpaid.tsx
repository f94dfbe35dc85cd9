export { UnpaidScreen as default } from '../../../src/features/money/screen/UnpaidScreen';

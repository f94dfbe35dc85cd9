export { CashBagsScreen as default } from '../../../src/features/money/screen/CashBagsScreen';

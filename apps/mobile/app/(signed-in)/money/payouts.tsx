export { PayoutsScreen as default } from '../../../src/features/money/screen/PayoutsScreen';

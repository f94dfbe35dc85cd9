export { CommissionScreen as default } from '../../../src/features/commission/screen/CommissionScreen';

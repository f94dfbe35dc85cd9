export { NewOrderScreen as default } from '../../../src/features/order-form/screen/NewOrderScreen';

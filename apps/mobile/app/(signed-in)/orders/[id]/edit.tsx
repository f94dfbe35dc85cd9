export { EditOrderScreen as default } from '../../../../src/features/order-form/screen/EditOrderScreen';

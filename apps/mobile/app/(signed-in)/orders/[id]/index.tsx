export { OrderDetailScreen as default } from '../../../../src/features/order-detail/screen/OrderDetailScreen';

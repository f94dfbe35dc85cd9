export { ImportScreen as default } from '../../../src/features/order-import/screen/ImportScreen';

export { AddOrdersScreen as default } from '../../../../src/features/route-builder/screen/AddOrdersScreen';

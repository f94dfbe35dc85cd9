export { PartnersScreen as default } from '../../../src/features/partners/screen/PartnersScreen';

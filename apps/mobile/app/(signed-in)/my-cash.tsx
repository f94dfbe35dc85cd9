export { MyCashScreen as default } from '../../src/features/money/screen/MyCashScreen';

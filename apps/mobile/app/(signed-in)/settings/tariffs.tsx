export { TariffsScreen as default } from '../../../src/features/tariffs/screen/TariffsScreen';

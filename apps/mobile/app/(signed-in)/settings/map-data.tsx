export { MapDataScreen as default } from '../../../src/features/map-data/screen/MapDataScreen';

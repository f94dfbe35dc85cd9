import { later } from '../../../src/navigation/later';

export default later('MapDataScreen');

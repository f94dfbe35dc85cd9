import { placesApi } from '@drumbun/shared/contracts/places';
import { useRead } from '../../../store/queries';
import { MapDataView } from './MapDataView';

export function MapDataScreen() {
  return <MapDataView mapData={useRead(placesApi.mapData, {})} />;
}

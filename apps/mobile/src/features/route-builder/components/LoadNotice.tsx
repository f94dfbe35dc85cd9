import { vansApi } from '@drumbun/shared/contracts/fleet';
import type { Route } from '@drumbun/shared/contracts/route';
import { Banner } from '../../../components/ui/Banner';
import { useFormat } from '../../../i18n/useFormat';
import { useRead } from '../../../store/queries';
import { heaviestLoad } from '../model/heaviestLoad';
import { useBuilderText } from '../text';

/** On a local round the van is sent back for a second load, which no stop shows. */
export function LoadNotice({ route }: { route: Route }) {
  const t = useBuilderText();
  const format = useFormat();
  const vans = useRead(vansApi.list, route.vanId ? {} : null).data;
  const van = vans?.find(({ id }) => id === route.vanId);
  const loadKg = heaviestLoad(route);
  if (!van || loadKg <= van.capacityKg) return null;
  const weights = { load: format.kg(loadKg), capacity: format.kg(van.capacityKg) };
  return <Banner tone="warning" text={t('tooHeavy', { ...weights, plate: van.plate })} />;
}

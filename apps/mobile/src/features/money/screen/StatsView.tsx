import type { Period } from '@drumbun/shared/contracts/period';
import type { Stats } from '@drumbun/shared/contracts/stats';
import { Loaded } from '../../../components/ui/Loaded';
import type { Query } from '../../../store/queries';
import { BalancesCard } from '../components/BalancesCard';
import { MainAndSide } from '../components/MainAndSide';
import { NoPayments } from '../components/NoPayments';
import { DriversCard } from '../components/stats/DriversCard';
import { MethodsCard } from '../components/stats/MethodsCard';
import { Overview } from '../components/stats/Overview';
import { RoutesCard } from '../components/stats/RoutesCard';

export function StatsView({ stats, period }: { stats: Query<Stats>; period: Period }) {
  const { methods = [], drivers = [], routes = [] } = stats.data ?? {};
  const side = (
    <>
      <BalancesCard />
      {methods.length > 0 && <MethodsCard methods={methods} period={period} />}
    </>
  );
  return (
    <>
      <MainAndSide side={side}>
        <Loaded query={stats}>
          {(data) =>
            drivers.length === 0 ? <NoPayments /> : <Overview stats={data} period={period} />
          }
        </Loaded>
      </MainAndSide>
      {drivers.length > 0 && <DriversCard drivers={drivers} period={period} />}
      {routes.length > 0 && <RoutesCard routes={routes} />}
    </>
  );
}

import type { Route } from '@drumbun/shared/contracts/route';
import { routesApi } from '@drumbun/shared/contracts/routes';
import { AppError } from '@drumbun/shared/errors/app-error';
import { Banner } from '../../../components/ui/Banner';
import { useCommonText } from '../../../i18n/common';
import { useFormat } from '../../../i18n/useFormat';
import { useRead, useSend } from '../../../store/queries';
import { useBuilderText } from '../text';

/** Says when the stops are not in the optimiser's order, and what going back to it would save. */
export function OrderingNotice({ route }: { route: Route }) {
  const t = useBuilderText();
  const common = useCommonText();
  const format = useFormat();
  const send = useSend();
  const params = { id: route.id };
  const saving = useRead(
    routesApi.reshuffleSaving,
    route.ordering === 'manual' ? { params, query: { version: String(route.version) } } : null,
  ).latest;

  async function onPress() {
    const { ordering } = await send(routesApi.reshuffle, { params });
    if (ordering === 'unavailable') throw new AppError('OPTIMISATION_UNAVAILABLE');
  }

  if (route.ordering === 'optimised') return null;
  if (route.ordering === 'unavailable')
    return (
      <Banner tone="warning" text={t('unavailable')} action={{ label: common('retry'), onPress }} />
    );

  const { savedKm = 0, savedMin = 0, fewerProblems = 0 } = saving ?? {};
  const amount = [savedKm > 0 && format.km(savedKm), savedMin > 0 && format.duration(savedMin)]
    .filter(Boolean)
    .join(', ');
  if (!amount && fewerProblems <= 0) return <Banner tone="quiet" text={t('manual')} />;
  return (
    <Banner
      tone="calm"
      text={amount ? t('saving.amount', { amount }) : t('saving.problems')}
      action={{ label: t('reshuffle'), onPress }}
    />
  );
}

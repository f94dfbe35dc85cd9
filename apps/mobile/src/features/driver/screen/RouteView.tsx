import { isOpen } from '@drumbun/shared/rules/stops';
import Flag from 'lucide-react-native/icons/flag';
import Fuel from 'lucide-react-native/icons/fuel';
import ListIcon from 'lucide-react-native/icons/list';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Layout';
import { Screen } from '../../../components/ui/Screen';
import { useCommonText } from '../../../i18n/common';
import { useFormat } from '../../../i18n/useFormat';
import { space } from '../../../theme/theme';
import { useIsDesk } from '../../../theme/useIsDesk';
import { useScanText } from '../../scanning/text';
import { CargoAction } from '../components/CargoAction';
import { MainAction } from '../components/MainAction';
import {
  ConnectionNotice,
  PendingBadge,
  RejectedNotice,
  TrackingNotice,
} from '../components/Notices';
import { OnVanCard } from '../components/OnVanCard';
import { OtherActions } from '../components/OtherActions';
import { ProgressRail } from '../components/ProgressRail';
import { QuickAction } from '../components/QuickAction';
import { RouteChanges } from '../components/RouteChanges';
import { RouteEndCard } from '../components/RouteEndCard';
import type { StopSheetName } from '../components/sheets/stopSheets';
import { StopList } from '../components/StopList';
import { UndoBar } from '../components/UndoBar';
import { VisitCard } from '../components/VisitCard';
import type { ChosenJobs } from '../hooks/useChosenJobs';
import type { Visits } from '../hooks/useVisits';
import { leftOnVan, type Job } from '../model/visits';
import type { WorkedRoute } from '../model/workedRoute';
import { useRouteText } from '../text/route';

export type RouteSheetName = 'stops' | 'expense' | 'finish';

interface Props {
  route: WorkedRoute;
  visits: Visits;
  chosen: ChosenJobs;
  /** Leads to the driver's other routes. */
  switcher: ReactNode;
  onOpen(sheet: RouteSheetName): void;
  onOpenFor(sheet: StopSheetName, jobs: Job[]): void;
  onNewParcel(): void;
}

export function RouteView(props: Props) {
  const { route, visits, chosen, switcher, onOpen, onOpenFor, onNewParcel } = props;
  const t = useRouteText();
  const scanText = useScanText();
  const common = useCommonText();
  const format = useFormat();
  const isDesk = useIsDesk();
  const { all, shown } = visits;
  const isActive = route.status === 'active';

  const scroller = useRef<ScrollView>(null);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [shown?.stop.id]);

  const nextStep = (
    <>
      <UndoBar>
        <ProgressRail visits={all} />
      </UndoBar>
      <Row align="stretch">
        {!isDesk && (
          <Row align="stretch" style={styles.listButton}>
            <QuickAction icon={ListIcon} label={t('stops')} onPress={() => onOpen('stops')} />
          </Row>
        )}
        <MainAction
          {...{ route, visits, jobs: chosen.jobs }}
          onHandover={() => onOpenFor('handover', chosen.jobs)}
          onFinish={() => onOpen('finish')}
        />
      </Row>
    </>
  );

  return (
    <Screen
      wide={isDesk}
      scroll={false}
      title={t('title')}
      subtitle={`${common('routeNumber', { number: route.number })} · ${route.name}`}
      actions={<PendingBadge />}
      footer={!isDesk && nextStep}
    >
      <Row grow align="stretch" gap="xl">
        <Column grow gap="sm" style={isDesk && styles.pane}>
          <ScrollView ref={scroller} style={styles.scroller} contentContainerStyle={styles.cards}>
            {switcher}
            <RejectedNotice />
            <ConnectionNotice />
            {isActive && <TrackingNotice />}
            {route.status === 'assigned' && (
              <Banner tone="calm" text={t('startsAt', { time: format.dateTime(route.startAt) })} />
            )}
            {route.status !== 'finished' && <RouteChanges routeId={route.id} visits={all} />}

            {shown ? (
              <VisitCard key={shown.stop.id} visit={shown} total={all.length} chosen={chosen}>
                {route.status !== 'assigned' && (
                  <OtherActions
                    visit={shown}
                    disabled={chosen.jobs.length === 0}
                    onOpen={(sheet) => onOpenFor(sheet, chosen.jobs)}
                  />
                )}
                {isActive && isOpen(shown.stop) && !shown.awaitsPickup && (
                  <Button
                    tone="quiet"
                    icon={ScanBarcode}
                    label={scanText('scanLabels')}
                    disabled={chosen.jobs.length === 0}
                    onPress={() => onOpenFor('scan', chosen.jobs)}
                  />
                )}
              </VisitCard>
            ) : (
              <RouteEndCard route={route} />
            )}

            <OnVanCard jobs={leftOnVan(route)} onUnload={(jobs) => onOpenFor('depot', jobs)} />
            <Row align="stretch">
              {isActive && (
                <QuickAction icon={PackagePlus} label={t('newParcel')} onPress={onNewParcel} />
              )}
              <CargoAction route={route} visits={visits} />
              <QuickAction icon={Fuel} label={t('expense')} onPress={() => onOpen('expense')} />
              {isActive && shown && (
                <QuickAction icon={Flag} label={t('finish')} onPress={() => onOpen('finish')} />
              )}
            </Row>
          </ScrollView>
          {isDesk && nextStep}
        </Column>
        {isDesk && (
          <Card grow title={t('allStops')} style={styles.pane}>
            <StopList visits={all} shown={shown} onPick={visits.show} />
          </Card>
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Reaches into the margins, so that the cards' shadows are not cut off.
  scroller: { flex: 1, marginHorizontal: -space.lg },
  cards: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  listButton: { width: 76 },
  pane: { marginBottom: space.xxl },
});

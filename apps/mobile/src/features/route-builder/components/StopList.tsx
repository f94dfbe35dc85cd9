import type { Route } from '@drumbun/shared/contracts/route';
import { hasEnded } from '@drumbun/shared/rules/route-status';
import { isByVan, isOpen } from '@drumbun/shared/rules/stops';
import { useState, type ReactNode } from 'react';
import type { NativeScrollEvent } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { panelStyles } from '../../../components/map/MapScreen';
import { Column } from '../../../components/ui/Layout';
import { Timeline } from '../../routes/components/Timeline';
import { visitsOf, type Visit } from '../../routes/model/visits';
import { useStableCallback } from '../hooks/useStableCallback';
import type { StopOrder } from '../hooks/useStopOrder';
import { MovableVisit } from './MovableVisit';
import { SettledVisits } from './SettledVisits';
import { TripButton } from './TripButton';

// Rows that can be dragged cannot be recycled, so a long route draws them as they come near.
const ROWS_AT_A_TIME = 25;
const NEAR_PX = 900;

interface Props {
  route: Route;
  order: StopOrder;
  above: ReactNode;
  onOpen(visit: Visit): void;
}

export function StopList({ route, order, above, onOpen }: Props) {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [drawn, setDrawn] = useState(ROWS_AT_A_TIME);
  const { visits, arrange, move } = order;
  const open = useStableCallback(onOpen);
  const step = useStableCallback((visit: Visit, places: number) =>
    move(visit.id, visits.findIndex(({ id }) => id === visit.id) + places),
  );
  const settled = visitsOf({
    stops: route.stops.filter((stop) => isByVan(stop) && !isOpen(stop)),
    orders: route.orders,
  });
  const last = route.end ? undefined : (visits.at(-1) ?? settled.at(-1));

  function drawMore({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (below < NEAR_PX && drawn < visits.length) setDrawn(drawn + ROWS_AT_A_TIME);
  }

  return (
    <Animated.ScrollView
      ref={scroller}
      onScroll={({ nativeEvent }) => drawMore(nativeEvent)}
      contentContainerStyle={panelStyles.content}
    >
      <Column>
        {above}
        <Timeline route={route} terminusAction={!hasEnded(route) && <TripButton route={route} />}>
          <SettledVisits
            visits={settled}
            last={last}
            foldable={visits.length > 0}
            onOpen={onOpen}
          />
          <Sortable.Grid
            customHandle
            data={visits.slice(0, drawn)}
            scrollableRef={scroller}
            dragActivationDelay={0}
            activeItemScale={1.02}
            inactiveItemOpacity={1}
            enableActiveItemSnap={false}
            overDrag="vertical"
            reorderTriggerOrigin="touch"
            itemEntering={null}
            itemExiting={null}
            onDragEnd={({ data, fromIndex, toIndex }) => {
              if (fromIndex !== toIndex) arrange([...data, ...visits.slice(data.length)]);
            }}
            renderItem={({ item }) => (
              <MovableVisit visit={item} last={item === last} onPress={open} onStep={step} />
            )}
          />
        </Timeline>
      </Column>
    </Animated.ScrollView>
  );
}

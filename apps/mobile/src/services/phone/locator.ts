import type { Fix } from '@drumbun/shared/contracts/fixes';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { colors } from '../../theme/theme';
import type { Locator } from '../device';
import { FIX_INTERVAL_MS } from '../queue/FixQueue';

const TASK = 'follow-van';

let listener: ((fixes: Fix[]) => Promise<void>) | undefined;

// The system finds a task only if it is defined as the app loads.
defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
  if (error) return;
  await listener?.(
    data.locations.map(({ coords, timestamp }) => ({
      lat: coords.latitude,
      lon: coords.longitude,
      at: new Date(timestamp).toISOString(),
    })),
  );
});

export const locator: Locator = {
  // "While using the app" is enough for updates that are started in the foreground.
  async isAllowed({ ask }) {
    const { granted } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    return granted && Location.hasServicesEnabledAsync();
  },

  start(onFixes, notice) {
    listener = onFixes;
    return Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.High,
      activityType: Location.ActivityType.AutomotiveNavigation,
      timeInterval: FIX_INTERVAL_MS,
      // A parked van keeps reporting, or dispatch would see it as silent.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Drumbun',
        notificationBody: notice,
        notificationColor: colors.primaryDark,
        killServiceOnDestroy: true,
      },
    });
  },

  async stop() {
    listener = undefined;
    if (await Location.hasStartedLocationUpdatesAsync(TASK))
      await Location.stopLocationUpdatesAsync(TASK);
  },

  async here() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Highest,
    });
    return { lat: coords.latitude, lon: coords.longitude, accuracyMetres: coords.accuracy ?? 0 };
  },
};

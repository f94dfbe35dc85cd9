import type { Locator } from '@drumbun/mobile/src/services/device';
import { FIX_INTERVAL_MS } from '@drumbun/mobile/src/services/queue/FixQueue';

let timer: ReturnType<typeof setInterval> | undefined;

const permission = async () => (await navigator.permissions.query({ name: 'geolocation' })).state;

/** A browser reports its position only while the page is in view. */
export const locator: Locator = {
  async isAllowed({ ask }) {
    if (ask && (await permission()) === 'prompt') await locator.here().catch(() => null);
    return (await permission()) === 'granted';
  },

  // Not `watchPosition`, which says nothing while the van is parked.
  async start(onFixes) {
    async function report() {
      const position = await locator.here().catch(() => null);
      if (position)
        await onFixes([{ lat: position.lat, lon: position.lon, at: new Date().toISOString() }]);
    }
    clearInterval(timer);
    timer = setInterval(() => void report(), FIX_INTERVAL_MS);
    void report();
  },

  stop: async () => clearInterval(timer),

  async here() {
    const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject, {
        enableHighAccuracy: true,
        timeout: FIX_INTERVAL_MS,
      }),
    );
    return { lat: coords.latitude, lon: coords.longitude, accuracyMetres: coords.accuracy };
  },
};

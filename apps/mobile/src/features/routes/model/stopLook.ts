import type { Stop } from '@drumbun/shared/contracts/stops';
import { isByVan, isCollection, isOpen } from '@drumbun/shared/rules/stops';
import { routeColor, type Pin } from '../../../components/map/pins';
import { colors } from '../../../theme/theme';

const PARTNER_COLOR = routeColor(1);

/** A ring where a parcel comes on board, a disc where it leaves. */
export const lookOf = (stop: Stop, color = routeColor(0)): Pick<Pin, 'shape' | 'color'> => ({
  shape: isCollection(stop) ? 'ring' : 'disc',
  color: colorOf(stop, color),
});

function colorOf(stop: Stop, usual: string) {
  if (stop.state === 'failed') return colors.dangerDark;
  if (!isOpen(stop)) return colors.textMuted;
  return isByVan(stop) ? usual : PARTNER_COLOR;
}

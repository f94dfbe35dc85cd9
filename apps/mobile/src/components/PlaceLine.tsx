import type { Party } from '@drumbun/shared/contracts/order';
import MapPin from 'lucide-react-native/icons/map-pin';
import { dotted } from '../i18n/dotted';
import { defineText } from '../i18n/i18n';
import { colors } from '../theme/theme';
import { Row } from './ui/Layout';
import { Text } from './ui/Text';

const useText = defineText('place', {
  en: {
    pin: 'exact pin',
    postcode: 'exact postcode',
    district: 'postcode district',
    locality: 'centre of the locality',
  },
  ro: {
    pin: 'punct exact',
    postcode: 'cod poștal exact',
    district: 'zona codului poștal',
    locality: 'centrul localității',
  },
});

/** Where an address was found and how precisely; nothing if it was not. */
export function PlaceLine({ place }: { place: Pick<Party, 'town' | 'precision' | 'lat' | 'lon'> }) {
  const t = useText();
  const { town, precision, lat, lon } = place;
  if (!precision) return null;
  return (
    <Row>
      <MapPin size={18} color={colors.primaryDark} />
      <Text variant="small" color={colors.primaryDark} grow>
        {dotted([town, t(precision), `${lat?.toFixed(4)},\u00a0${lon?.toFixed(4)}`])}
      </Text>
    </Row>
  );
}

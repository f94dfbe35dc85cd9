import type { Role } from '@drumbun/shared/contracts/common';
import { ADMIN, OFFICE } from '@drumbun/shared/contracts/endpoint';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Earth from 'lucide-react-native/icons/earth';
import Handshake from 'lucide-react-native/icons/handshake';
import Palette from 'lucide-react-native/icons/palette';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';

const GROUPS = [
  {
    name: 'company',
    pages: [
      { name: 'company', icon: Palette, roles: ADMIN },
      { name: 'people', icon: Users, roles: ADMIN },
      { name: 'depots', icon: Warehouse, roles: OFFICE },
      { name: 'vans', icon: Truck, roles: OFFICE },
      { name: 'partners', icon: Handshake, roles: ADMIN },
    ],
  },
  {
    name: 'money',
    pages: [
      { name: 'tariffs', icon: Scale, roles: ADMIN },
      { name: 'commission', icon: BadgePercent, roles: ADMIN },
      { name: 'subscription', icon: CreditCard, roles: ADMIN, webOnly: true },
    ],
  },
  {
    name: 'data',
    pages: [
      { name: 'privacy', icon: ShieldCheck, roles: ADMIN },
      { name: 'log', icon: ScrollText, roles: ADMIN },
      { name: 'map-data', icon: Earth, roles: OFFICE },
    ],
  },
] as const;

const isFor = (role: Role, { roles }: { roles: readonly Role[] }) => roles.includes(role);

export function menuFor(role: Role, onWeb: boolean) {
  return GROUPS.map(({ name, pages }) => ({
    name,
    pages: pages.filter((page) => isFor(role, page) && (onWeb || !('webOnly' in page))),
  })).filter(({ pages }) => pages.length > 0);
}

/** Whether this address is a settings page that is not for the role. */
export const isOthersPage = (role: Role, pathname: string) =>
  GROUPS.some(({ pages }) =>
    pages.some((page) => pathname === `/settings/${page.name}` && !isFor(role, page)),
  );

export type Menu = ReturnType<typeof menuFor>;

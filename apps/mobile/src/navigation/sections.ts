import type { Role } from '@drumbun/shared/contracts/common';
import { EVERY_ROLE, OFFICE } from '@drumbun/shared/contracts/endpoint';
import type { LucideIcon } from 'lucide-react-native';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Truck from 'lucide-react-native/icons/truck';
import Wallet from 'lucide-react-native/icons/wallet';

export interface Section {
  name: 'orders' | 'routes' | 'live' | 'money' | 'my-route' | 'my-cash' | 'messages' | 'settings';
  icon: LucideIcon;
  roles: readonly Role[];
}

const SECTIONS: Section[] = [
  { name: 'orders', icon: Package, roles: OFFICE },
  { name: 'routes', icon: Route, roles: OFFICE },
  { name: 'live', icon: MapIcon, roles: OFFICE },
  { name: 'my-route', icon: Truck, roles: ['driver'] },
  { name: 'messages', icon: MessageCircle, roles: EVERY_ROLE },
  { name: 'money', icon: Wallet, roles: OFFICE },
  { name: 'my-cash', icon: Wallet, roles: ['driver'] },
  { name: 'settings', icon: Settings, roles: EVERY_ROLE },
];

export const sectionsFor = (role: Role) => SECTIONS.filter(({ roles }) => roles.includes(role));
export const sectionAt = (pathname: string) =>
  SECTIONS.find(({ name }) => name === pathname.split('/')[1]);
/** It shows the tab bar, and has no Back. */
export const isFirstScreen = (pathname: string) => pathname === `/${sectionAt(pathname)?.name}`;
export const homeOf = (role: Role) => (role === 'driver' ? '/my-route' : '/orders');

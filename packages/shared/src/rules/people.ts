import type { User } from '../contracts/users.ts';

export const drives = ({ active, role }: User) => active && role === 'driver';

export const administers = ({ active, role, invited }: User) =>
  active && role === 'admin' && !invited;

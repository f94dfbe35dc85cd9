import { usersApi } from '@drumbun/shared/contracts/users';
import { useRead } from '../../../store/queries';

export const useDrivers = () =>
  useRead(usersApi.list, {}).data?.filter(({ role, active }) => role === 'driver' && active) ?? [];

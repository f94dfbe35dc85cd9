import { usersApi } from '@drumbun/shared/contracts/users';
import { drives } from '@drumbun/shared/rules/people';
import { useRead } from '../../../store/queries';

export const useDrivers = () => useRead(usersApi.list, {}).data?.filter(drives) ?? [];

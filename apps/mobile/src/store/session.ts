import { companyApi } from '@drumbun/shared/contracts/company';
import type { User } from '@drumbun/shared/contracts/users';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createContext, use } from 'react';
import { useSelector } from 'react-redux';
import { offlineSlice } from './offline';
import { useRead } from './queries';

/** `user` is undefined until storage has been read. */
const initialState: { user?: User | null } = {};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: { userChanged: (_, { payload }: PayloadAction<User | null>) => ({ user: payload }) },
  selectors: { user: (state) => state.user },
});

export const useSessionUser = () => useSelector(sessionSlice.selectors.user);

/** Provided by the signed-in layout, so that its screens never see the user go missing. */
export const UserContext = createContext<User | null>(null);

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('Rendered outside the signed-in layout');
  return user;
}

/** With no connection, a driver's comes from the copy on their phone. */
export function useCompany() {
  const { data } = useRead(companyApi.get, useSessionUser() ? {} : null);
  return useSelector(data ? () => data : offlineSlice.selectors.company);
}

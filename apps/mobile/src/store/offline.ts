import { AppError } from '@drumbun/shared/errors/app-error';
import {
  createSlice,
  type PayloadAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Copy } from '../services/offline/copy';
import type { OfflineState, OfflineWork } from '../services/offline/OfflineWork';

export interface HoldsWork {
  /** The signed-in user's. */
  work?: OfflineWork;
}

/** `locationAllowed` is undefined until a route needs it. */
type State = OfflineState & { locationAllowed?: boolean };

const initialState: State = { items: [], undoable: null, copy: null, failure: null };

export const offlineSlice = createSlice({
  name: 'offline',
  initialState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<State>>) =>
      void Object.assign(state, payload),
    cleared: () => initialState,
  },
  selectors: {
    items: (state) => state.items,
    undoable: (state) => state.undoable,
    copy: (state) => state.copy,
    failure: (state) => state.failure,
    locationAllowed: (state) => state.locationAllowed,
    company: (state) => state.copy?.company,
  },
});

/** For signed-in screens, which are mounted anew for each user. */
export function useOfflineWork(): OfflineWork {
  const dispatch = useDispatch<ThunkDispatch<unknown, HoldsWork, UnknownAction>>();
  const [work] = useState(() => dispatch((_dispatch, _getState, extra) => extra.work));
  if (!work) throw new AppError('UNAUTHENTICATED');
  return work;
}

export const useCopy = () => useSelector(offlineSlice.selectors.copy);

/** A driver's routes as the server last gave them, with or without a connection. */
export const useSavedRoutes = () => useCopy()?.routes;

/** A part of the copy as a read, which fails only while there is nothing to show. */
export function useSavedPart<Part extends keyof Copy>(part: Part) {
  const { keeper } = useOfflineWork();
  const data = useCopy()?.[part];
  const failure = useSelector(offlineSlice.selectors.failure);
  return { data, error: (!data && failure) || undefined, refetch: () => keeper.refresh() };
}

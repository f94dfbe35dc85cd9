import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import type { Tone } from '../theme/theme';

interface Toast {
  text: string;
  tone: Tone;
}

const initialState: { current: Toast | null } = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: { shown: (_, { payload }: PayloadAction<Toast | null>) => ({ current: payload }) },
  selectors: { current: (state) => state.current },
});

export function useToast() {
  const dispatch = useDispatch();
  return useCallback(
    (text: string, tone: Tone = 'calm') => void dispatch(toastSlice.actions.shown({ text, tone })),
    [dispatch],
  );
}

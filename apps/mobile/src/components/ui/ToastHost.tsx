import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { toastSlice } from '../../store/toast';
import { Banner } from './Banner';
import { ToastFrame } from './ToastFrame';

const SHOWN_MS = 4500;

/** With `failuresOnly`, repeats a failure above a sheet, which covers the app's own host. */
export function ToastHost({ failuresOnly }: { failuresOnly?: boolean }) {
  const toast = useSelector(toastSlice.selectors.current);
  const dispatch = useDispatch();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => dispatch(toastSlice.actions.shown(null)), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast || (failuresOnly && toast.tone !== 'urgent')) return null;
  return (
    <ToastFrame seeThrough>
      <Banner {...toast} />
    </ToastFrame>
  );
}

import { createRequiredContext } from './createRequiredContext';

/** Briefly confirms a finished action, on whichever screen shows next. */
export const [ToastContext, useShowToast] =
  createRequiredContext<(message: string) => void>('ToastContext');

import { createContext, use, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** Scrolls the surrounding page to an error. Null where nothing scrolls. */
export const ScrollToError = createContext<((error: View) => void) | null>(null);

const shownErrors = new Set<() => void>();

/** For a form that was submitted again with errors that it already shows. */
export function bringErrorsIntoView(): void {
  shownErrors.forEach((bringIntoView) => bringIntoView());
}

/** Gives the ref of the view that shows `error`, which is scrolled to as it appears. */
export function useErrorInView(error: string | false | null | undefined): RefObject<View | null> {
  const view = useRef<View>(null);
  const scrollTo = use(ScrollToError);
  useEffect(() => {
    if (!error || !scrollTo) return;
    const bringIntoView = (): void => void (view.current && scrollTo(view.current));
    bringIntoView();
    shownErrors.add(bringIntoView);
    return () => void shownErrors.delete(bringIntoView);
  }, [error, scrollTo]);
  return view;
}

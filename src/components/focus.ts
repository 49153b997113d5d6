import { useEffect, useRef } from 'react';
import { AccessibilityInfo, type HostInstance, Platform, type View } from 'react-native';

// On a phone, `focus()` is for text inputs and leaves the screen reader where it was.
const moveFocus = Platform.select<(view: HostInstance) => void>({
  native: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  default: (view) => view.focus(),
});

/** Empty once its control has left the screen. */
type ControlRef = { readonly current: HostInstance | null };

let lastPressed: ControlRef = { current: null };

export function notePress(control: ControlRef): void {
  lastPressed = control;
}

/** Gives a view the focus as it appears. The system does that only for the navigator's screens. */
export function useFirstFocus(due: boolean) {
  const view = useRef<View>(null);
  useEffect(() => {
    if (due && view.current) moveFocus(view.current);
  }, [due]);
  return view;
}

/** When something closes, hands the focus back to the control that opened it. */
export function useFocusReturn(open: boolean): void {
  useEffect(() => {
    if (!open) return;
    const opener = lastPressed;
    return () => {
      if (opener.current) moveFocus(opener.current);
    };
  }, [open]);
}

import type { FakePhone } from '../FakePhone';
import type { SurfaceProps } from '../widgets/useWidgets';

export const widgetSurface = ({ widgets, clock }: FakePhone): SurfaceProps => ({
  widgets,
  now: clock.now(),
  onOpen: window.phone.openApp,
});

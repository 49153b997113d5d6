import type { BrowserProps } from '../browser/Desk';
import { CameraDrawer } from './CameraDrawer';
import { DataDrawer } from './DataDrawer';
import { DisplayDrawer } from './DisplayDrawer';
import { Guide } from './Guide';
import { PermissionsDrawer } from './PermissionsDrawer';
import { PhoneCard } from './PhoneCard';
import { SleepDrawer } from './SleepDrawer';
import { SoundDrawer } from './SoundDrawer';
import { StoreDrawer } from './StoreDrawer';
import { TimeCard } from './TimeCard';

export function Panel({ browser }: BrowserProps) {
  return (
    <>
      <Guide browser={browser} />
      <aside className="controls" aria-label="Dev phone controls">
        <TimeCard browser={browser} />
        <PhoneCard browser={browser} />
        <section className="card">
          <CameraDrawer browser={browser} />
          <SoundDrawer browser={browser} />
          <PermissionsDrawer browser={browser} />
          <StoreDrawer browser={browser} />
          <SleepDrawer browser={browser} />
          <DisplayDrawer browser={browser} />
          <DataDrawer browser={browser} />
        </section>
      </aside>
    </>
  );
}

import { useId, useState } from 'react';

import { WidgetGallery } from '../widgets/WidgetGallery';

export function GalleryRow() {
  const id = useId();
  const [open, setOpen] = useState(false);
  return (
    <>
      <button className="row action" popoverTarget={id}>
        Show every widget
      </button>
      <div
        id={id}
        popover="auto"
        className="gallery"
        onToggle={({ newState }) => setOpen(newState === 'open')}
      >
        {open && <WidgetGallery />}
      </div>
    </>
  );
}

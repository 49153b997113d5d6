import { useState } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { widgetColors } from '@/constants/widgetArt';
import { ICONS } from '@/domain/widgets/format';

import { Glyph } from './parts/Glyph';
import { layout } from './parts/layout';
import { Tap } from './parts/Tap';
import { WidgetGallery } from './WidgetGallery';

export function GalleryButton() {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <button onClick={() => setOpen(true)}>Widget gallery</button>
      {open && (
        <Modal aria-label="Widget gallery" onRequestClose={close}>
          <ScrollView>
            <WidgetGallery />
          </ScrollView>
          <Tap name="Close the gallery" onPress={close} style={[layout.centred, styles.close]}>
            <Glyph icon={ICONS.cross} size={18} />
          </Tap>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  close: {
    position: 'absolute',
    top: 20,
    right: 28,
    width: 44,
    height: 44,
    borderRadius: 22,
    backgroundColor: widgetColors.card,
  },
});

import { StyleSheet } from 'react-native';

import { ICONS } from '@/domain/widgets/format';

import { Glyph } from './parts/Glyph';
import { layout } from './parts/layout';
import { Line } from './parts/Line';
import { Tap } from './parts/Tap';
import { type SurfaceProps, useWidgets } from './useWidgets';

export function InlineWidget(surface: SurfaceProps) {
  const { entry, platform, onOpen } = useWidgets(surface);
  if (platform === 'android') return null;
  return (
    <Tap
      name={`Inline widget. ${entry.spoken}`}
      onPress={() => onOpen(entry.link)}
      style={[layout.row, styles.line]}
    >
      <Glyph icon={ICONS.alarm} size={17} />
      <Line size={16} weight="semibold">
        {entry.when ?? entry.card.title}
      </Line>
    </Tap>
  );
}

const styles = StyleSheet.create({ line: { flexShrink: 1, minHeight: 24 } });

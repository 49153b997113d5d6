import { StyleSheet, View } from 'react-native';

import { widgetColors } from '@/constants/widgetArt';
import { ICONS } from '@/domain/widgets/format';

import { Glyph } from './parts/Glyph';
import { layout } from './parts/layout';
import { Line } from './parts/Line';
import { Tap } from './parts/Tap';
import { countdownText } from './systemTime';
import { type SurfaceProps, useWidgets } from './useWidgets';

/** iOS's rectangular and circular families. */
export function LockWidgets(surface: SurfaceProps) {
  const props = useWidgets(surface);
  const { entry, platform, onOpen } = props;
  if (platform === 'android') return null;

  const { card, streak } = entry;
  const isNext = card.state === 'next';
  const icon = isNext ? ICONS.alarm : card.icon;
  const worded = icon === ICONS.alarm;
  const open = () => onOpen(entry.link);
  return (
    <View style={[layout.centred, styles.pair]}>
      <Tap name={`Rectangular widget. ${entry.spoken}`} onPress={open} style={styles.rectangular}>
        <View style={layout.row}>
          <Glyph icon={icon} size={16} />
          <Line size={16} weight="semibold">
            {entry.when ?? card.title}
          </Line>
        </View>
        <Line size={14}>{card.action ?? card.detail}</Line>
        <Line ticks size={14}>
          {countdownText(props) ?? entry.footer}
        </Line>
      </Tap>
      <Tap name={`Circular widget. ${entry.spoken}`} onPress={open} style={[layout.centred, styles.circular]}>
        <Glyph icon={icon} size={worded ? 14 : 26} />
        {worded &&
          card.title.split(' ').map((word) => (
            <Line key={word} size={isNext ? 16 : 12} weight="bold">
              {word}
            </Line>
          ))}
        {streak > 0 && (
          <View style={styles.streak}>
            <Glyph icon={ICONS.streak} size={12} />
            <Line size={12} weight="semibold">
              {streak}
            </Line>
          </View>
        )}
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 12 },
  rectangular: { width: 160, height: 66, justifyContent: 'center' },
  circular: { width: 66, height: 66, borderRadius: 33, backgroundColor: widgetColors.faint },
  streak: { flexDirection: 'row', alignItems: 'center' },
});

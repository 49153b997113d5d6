import { StyleSheet, View } from 'react-native';

import { widgetColors } from '@/constants/widgetArt';
import { ICONS, type WidgetIcon } from '@/domain/widgets/format';

import type { WidgetProps } from '../useWidgets';
import { Glyph } from './Glyph';
import type { InkProps } from './ink';
import { layout } from './layout';
import { Line } from './Line';

const MARKS: Record<string, { icon: WidgetIcon; color?: string }> = {
  w: { icon: ICONS.tick },
  l: { icon: ICONS.cross, color: widgetColors.warning },
  s: { icon: ICONS.skipped, color: widgetColors.text },
  r: { icon: ICONS.night, color: widgetColors.text },
};

interface WeekProps extends InkProps, Pick<WidgetProps, 'entry'> {}

export function Week({ entry: { week, footer }, ink }: WeekProps) {
  if (!week) return null;
  return (
    <View style={styles.week}>
      <Line size={11} color={widgetColors.softText} capitals>
        {week.title}
      </Line>
      <View style={styles.days}>
        {[...week.marks].map((letter, index) => (
          <View key={index} style={styles.day}>
            <View style={[layout.centred, styles.dot, letter === 'w' && { backgroundColor: ink.wonDay }]}>
              {MARKS[letter] && <Glyph size={12} color={ink.wonTick} {...MARKS[letter]} />}
            </View>
            <Line size={11} color={widgetColors.softText}>
              {week.initials[index]}
            </Line>
          </View>
        ))}
      </View>
      <Line>{footer}</Line>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { width: '52%', gap: 11, paddingTop: 1 },
  days: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { width: '13%', alignItems: 'center', gap: 4 },
  dot: { width: '100%', aspectRatio: 1, borderRadius: 99, backgroundColor: widgetColors.faint },
});

import { StyleSheet, View } from 'react-native';

import { widgetColors } from '@/constants/widgetArt';

import { timerText } from '../systemTime';
import { type ActivityProps, ProgressBar } from './ActivityBanner';
import { Glyph } from './Glyph';
import { layout } from './layout';
import { Line } from './Line';

/** Android's standard template: a Live Update may have no views of its own. */
export function Notification({ activity: { content }, now }: ActivityProps) {
  const { card } = content.face;
  return (
    <View style={styles.notification}>
      <View style={[layout.centred, styles.badge]}>
        <Glyph icon={card.icon} size={20} color={widgetColors.onMorning} />
      </View>
      <View style={[layout.fill, styles.words]}>
        <Line ticks size={12} color={widgetColors.secondaryText}>
          Daywon · {timerText(content.until - now)}
        </Line>
        <Line size={16} weight="semibold">
          {card.line}
        </Line>
        <Line size={14} color={widgetColors.softText}>
          {card.detail}
        </Line>
        <ProgressBar percent={card.percent} />
        <Line size={14} weight="semibold" color={widgetColors.morning}>
          {card.action}
        </Line>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notification: { flexDirection: 'row', padding: 16, gap: 12 },
  badge: { width: 36, height: 36, borderRadius: 18, backgroundColor: widgetColors.morning },
  words: { gap: 5 },
});

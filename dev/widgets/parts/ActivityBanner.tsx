import { StyleSheet, View } from 'react-native';

import { widgetColors } from '@/constants/widgetArt';
import type { Instant } from '@/domain/time/wallClock';

import type { ShownActivity } from '../core/activityPlan';
import { faceOf } from '../faceOf';
import { timerText } from '../systemTime';
import { Glyph } from './Glyph';
import { layout } from './layout';
import { Line } from './Line';

export interface ActivityProps {
  activity: ShownActivity;
  now: Instant;
}

export function ProgressBar({ percent }: { percent: number | undefined }) {
  if (percent === undefined) return null;
  return (
    <View style={styles.track}>
      <View style={[styles.progress, { width: `${Math.max(0, Math.min(100, percent))}%` }]} />
    </View>
  );
}

export function ActivityBanner({ activity, now }: ActivityProps) {
  const { card, countdownTo } = faceOf(activity, now);
  const ringing = card.state === 'ringing';
  const night = (100 * (now - activity.startedAt)) / (activity.content.until - activity.startedAt);
  return (
    <View style={styles.banner}>
      <View style={styles.head}>
        <View style={[layout.centred, styles.badge, ringing && styles.ringing]}>
          <Glyph icon={card.icon} size={24} color={ringing ? widgetColors.onMorning : widgetColors.morning} />
        </View>
        <View style={layout.fill}>
          <Line size={16} weight="semibold">
            {card.line}
          </Line>
          <Line color={widgetColors.secondaryText}>{card.detail}</Line>
        </View>
        {countdownTo !== undefined && (
          <Line ticks size={22} weight="semibold" color={widgetColors.morning}>
            {timerText(countdownTo - now)}
          </Line>
        )}
      </View>
      <ProgressBar percent={card.state === 'next' ? night : card.percent} />
      {card.action && (
        <View style={[layout.centred, styles.action, styles.ringing]}>
          <Line size={16} weight="bold" color={widgetColors.onMorning}>
            {card.action}
          </Line>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 14, gap: 12 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  badge: { width: 44, height: 44, borderRadius: 22, backgroundColor: widgetColors.morningWash },
  ringing: { backgroundColor: widgetColors.morning },
  track: { height: 5, borderRadius: 3, backgroundColor: widgetColors.faint },
  progress: { height: 5, minWidth: 5, borderRadius: 3, backgroundColor: widgetColors.morning },
  action: { height: 44, borderRadius: 12 },
});

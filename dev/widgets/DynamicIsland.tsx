import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { widgetColors } from '@/constants/widgetArt';
import { linkFor } from '@/domain/widgets/links';

import { faceOf } from './faceOf';
import { ActivityBanner } from './parts/ActivityBanner';
import { Glyph } from './parts/Glyph';
import { layout } from './parts/layout';
import { Line } from './parts/Line';
import { Tap } from './parts/Tap';
import { timerText } from './systemTime';
import { type SurfaceProps, useWidgets } from './useWidgets';

interface DynamicIslandProps extends SurfaceProps {
  /** iOS uses `minimal` when another app has an activity too. Holding the island expands it. */
  form?: 'compact' | 'minimal' | 'expanded';
}

export function DynamicIsland({ form: resting = 'compact', ...surface }: DynamicIslandProps) {
  const { platform, now, onOpen } = useWidgets(surface);
  const [held, setHeld] = useState(false);
  if (platform === 'android') return <View style={[styles.island, styles.camera]} />;

  // An app's own activity leaves the island while the app is on screen.
  const { widgets } = surface;
  const activity = widgets.activities(now).find(({ ended }) => !ended);
  if (!activity || widgets.host.inForeground()) return <View style={[styles.island, styles.bare]} />;

  const form = held ? 'expanded' : resting;
  const { card, countdownTo } = faceOf(activity, now);
  return (
    <Tap
      name={`Dynamic Island. ${card.line}. ${card.detail}`}
      onPress={() => {
        setHeld(false);
        onOpen(linkFor(card.state));
      }}
      onLongPress={() => setHeld(!held)}
      style={[
        styles.island,
        styles[form],
        form === 'minimal' && layout.centred,
        form === 'compact' && layout.spread,
      ]}
    >
      {form === 'expanded' ? (
        <ActivityBanner activity={activity} now={now} />
      ) : (
        <Glyph icon={card.icon} size={20} color={widgetColors.morning} />
      )}
      {form === 'compact' && countdownTo !== undefined && (
        <Line ticks size={14} weight="semibold" color={widgetColors.morning}>
          {card.state === 'next' ? card.title : timerText(countdownTo - now)}
        </Line>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  island: { borderRadius: 18, backgroundColor: colors.background },
  camera: { width: 20, height: 20 },
  bare: { width: 120, height: 36 },
  compact: { width: 210, height: 36, paddingHorizontal: 12 },
  minimal: { width: 36, height: 36 },
  expanded: { width: 366, maxWidth: '100%', padding: 4, borderRadius: 36 },
});

import { StyleSheet, View } from 'react-native';

import { widgetColors } from '@/constants/widgetArt';
import { ICONS } from '@/domain/widgets/format';
import { linkFor } from '@/domain/widgets/links';

import { faceOf } from './faceOf';
import { ActivityBanner } from './parts/ActivityBanner';
import { Glyph } from './parts/Glyph';
import { layout } from './parts/layout';
import { Notification } from './parts/Notification';
import { Tap } from './parts/Tap';
import { type SurfaceProps, useWidgets } from './useWidgets';

/** The lock screen's live activities. A corner button stands for the swipe that dismisses one. */
export function LiveActivities(surface: SurfaceProps) {
  const { platform, now, onOpen } = useWidgets(surface);
  const Body = platform === 'ios' ? ActivityBanner : Notification;
  return (
    <View style={styles.stack}>
      {surface.widgets.activities(now).map((activity) => {
        const { card } = faceOf(activity, now);
        return (
          <View key={activity.id}>
            <Tap
              name={`Live activity. ${card.line}. ${card.detail}`}
              onPress={() => onOpen(linkFor(card.state))}
              style={styles.card}
            >
              <Body activity={activity} now={now} />
            </Tap>
            <Tap
              name={`Dismiss ${card.line}`}
              onPress={() => surface.widgets.dismiss(activity.id)}
              style={[layout.centred, styles.corner]}
            >
              <View style={[layout.centred, styles.cross]}>
                <Glyph icon={ICONS.cross} size={10} />
              </View>
            </Tap>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignSelf: 'stretch', gap: 12 },
  card: { borderRadius: 22, backgroundColor: widgetColors.card },
  corner: { position: 'absolute', top: -18, right: -12, width: 44, height: 44 },
  cross: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: widgetColors.faint,
    backgroundColor: widgetColors.card,
  },
});

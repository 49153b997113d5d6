import { Animated, StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { useLargeText } from '@/components/display';
import { Icon } from '@/components/Icon';
import { useGlide } from '@/components/motion';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/constants/theme';
import { PASS_FRACTION, skyPercent } from '@/domain/missions/sky/skyReading';
import type { SkyPhoto } from '@/services/sky/SkyClassifier';

import { MaskedPhoto } from './MaskedPhoto';

const NEEDED = skyPercent(PASS_FRACTION);

export const describeScore = (fraction: number): string => `${skyPercent(fraction)}% sky, ${NEEDED}% needed`;

interface SkyScoreProps {
  photo: SkyPhoto | null;
  photoSize: number;
}

/** What was taken for sky in the last photo, against what is needed. */
export function SkyScore({ photo, photoSize }: SkyScoreProps) {
  const fraction = photo?.fraction ?? 0;
  const caption = useLargeText() ? 'secondary' : 'caption';
  const scaleX = useGlide(fraction, { duration: 400 });
  const color = fraction >= PASS_FRACTION ? colors.good : colors.morning;
  return (
    <Card style={styles.card}>
      <View style={[styles.photo, { width: photoSize, height: photoSize }]}>
        {photo ? (
          <MaskedPhoto photo={photo} />
        ) : (
          <Icon name="partly-sunny" size={photoSize / 2} color={colors.sun} />
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={photo ? describeScore(fraction) : `${NEEDED}% sky needed`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={skyPercent(fraction)}
        style={styles.score}
      >
        <View style={styles.figures}>
          <Text preset="heading" color={photo ? color : colors.text} tabular>
            {photo ? `${skyPercent(fraction)}% sky` : `${NEEDED}% sky to win`}
          </Text>
          {photo && <Text preset="secondary">{NEEDED}% needed</Text>}
        </View>
        <View>
          <View style={styles.track}>
            <Animated.View style={[styles.fill, { backgroundColor: color, transform: [{ scaleX }] }]} />
          </View>
          <View style={styles.mark} />
        </View>
        <Text preset={caption}>Photos are never kept or sent</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.gap },
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.segment,
    backgroundColor: colors.raised,
  },
  score: { flex: 1, gap: space.tight },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.hair,
  },
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.selected, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
  mark: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    left: `${NEEDED}%`,
    width: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
});

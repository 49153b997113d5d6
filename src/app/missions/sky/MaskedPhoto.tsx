import { useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, radius } from '@/constants/theme';
import { MASK_SIDE } from '@/domain/missions/sky/skyReading';
import type { SkyPhoto } from '@/services/sky/SkyClassifier';

import { maskPaths } from './maskPaths';

interface MaskedPhotoProps {
  photo: SkyPhoto;
}

export function MaskedPhoto({ photo }: MaskedPhotoProps) {
  const { ground, skyline } = useMemo(() => maskPaths(photo.mask), [photo]);
  return (
    <View
      accessible
      role="img"
      aria-label="Your last photo, with all but the sky dimmed"
      style={styles.frame}
    >
      <Image
        aria-hidden
        source={{ uri: photo.previewUri }}
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
      />
      <Svg viewBox={`0 0 ${MASK_SIDE} ${MASK_SIDE}`} style={StyleSheet.absoluteFill}>
        <Path d={ground} fill={colors.shade} />
        <Path d={skyline} fill="none" stroke={colors.gold} strokeWidth={0.6} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', height: '100%', borderRadius: radius.segment, overflow: 'hidden' },
});

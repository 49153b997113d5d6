import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { colors } from '@/constants/theme';
import { isObstacle } from '@/domain/missions/reps/counter';

import { LivePath } from './LivePath';
import type { RepSession, RepState } from './repSession';
import { bonesOf, jointsOf, type Size, skeletonPath } from './skeletonLines';

interface SkeletonProps {
  session: RepSession;
}

export function Skeleton({ session }: SkeletonProps) {
  const [size, setSize] = useState<Size | null>(null);
  const bones = (counting: boolean) => (state: RepState) =>
    size && counting !== isObstacle(state.counter.coaching) ? skeletonPath(state, size, bonesOf) : '';
  const joints = (state: RepState) => (size ? skeletonPath(state, size, jointsOf) : '');

  return (
    <View
      aria-hidden
      testID="skeleton"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg width="100%" height="100%">
        <LivePath session={session} outline={bones(true)} color={colors.good} width={5} />
        <LivePath session={session} outline={bones(false)} color={colors.morning} width={5} />
        <LivePath session={session} outline={joints} color={colors.text} width={12} />
      </Svg>
    </View>
  );
}

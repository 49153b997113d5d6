import { StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { space } from '@/constants/theme';

import { Card } from './Card';
import { WEEK_WIDTH } from './week';

/** A card around seven targets. A narrow phone has room for it only from edge to edge. */
export function WeekCard({ style, ...rest }: ViewProps) {
  const narrow = useSafeAreaFrame().width < WEEK_WIDTH + 2 * (space.margin + space.hair);
  return <Card {...rest} style={[style, narrow && styles.edgeToEdge]} />;
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.margin, borderRadius: 0 },
});

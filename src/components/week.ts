import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

export const WEEK_WIDTH = 7 * space.target;

/** A row of seven targets. Where its parent is too narrow for them, it reaches into the margins. */
export const { weekRow } = StyleSheet.create({
  weekRow: { flexDirection: 'row', alignSelf: 'center', width: '100%', minWidth: WEEK_WIDTH },
});

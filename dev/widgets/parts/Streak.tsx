import { StyleSheet, View } from 'react-native';

import { widgetColors } from '@/constants/widgetArt';
import { ICONS } from '@/domain/widgets/format';

import type { WidgetProps } from '../useWidgets';
import { Glyph } from './Glyph';
import { Line } from './Line';

export function Streak({ entry: { streak, card } }: Pick<WidgetProps, 'entry'>) {
  if (streak === 0) return null;
  const color = card.state === 'ringing' ? widgetColors.onMorning : widgetColors.gold;
  return (
    <View style={styles.streak}>
      <Glyph icon={ICONS.streak} size={15} color={color} />
      <Line weight="bold" color={color}>
        {streak}
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({ streak: { flexDirection: 'row', alignItems: 'center', gap: 1 } });

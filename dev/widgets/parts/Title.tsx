import { StyleSheet, View } from 'react-native';

import { widgetColors } from '@/constants/widgetArt';
import type { Card } from '@/domain/widgets/format';

import { Line } from './Line';

export const inkOf = ({ state }: Card): string =>
  state === 'ringing' ? widgetColors.onMorning : widgetColors.text;

interface TitleProps {
  card: Card;
  size: number;
}

export function Title({ card, size }: TitleProps) {
  return (
    <View style={styles.title}>
      <Line size={size} weight="bold" color={inkOf(card)}>
        {card.title}
      </Line>
      <Line weight="semibold">{card.period}</Line>
    </View>
  );
}

const styles = StyleSheet.create({ title: { flexDirection: 'row', alignItems: 'baseline', gap: 3 } });

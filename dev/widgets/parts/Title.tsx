import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Card } from '@/domain/widgets/format';

import type { InkProps } from './ink';
import { Line } from './Line';

const EMS_PER_LETTER = 0.63;
const PERIOD_WIDTH = 24;

interface TitleProps extends InkProps {
  card: Card;
  size: number;
}

/** Both phones shrink a title to fit, which a browser doesn't do by itself. */
export function Title({ card, size, ink }: TitleProps) {
  const [width, setWidth] = useState(Infinity);
  const fitting = (width - (card.period ? PERIOD_WIDTH : 0)) / (card.title.length * EMS_PER_LETTER);
  return (
    <View style={styles.title} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Line size={Math.min(size, fitting)} weight="bold" color={ink.text}>
        {card.title}
      </Line>
      <Line weight="semibold">{card.period}</Line>
    </View>
  );
}

const styles = StyleSheet.create({ title: { flexDirection: 'row', alignItems: 'baseline', gap: 3 } });

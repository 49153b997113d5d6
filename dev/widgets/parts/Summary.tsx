import { StyleSheet, View } from 'react-native';

import { widgetColors } from '@/constants/widgetArt';

import { countdownText } from '../systemTime';
import type { WidgetProps } from '../useWidgets';
import { Glyph } from './Glyph';
import type { InkProps } from './ink';
import { layout } from './layout';
import { Line } from './Line';
import { Streak } from './Streak';
import { Title } from './Title';

interface SummaryProps extends WidgetProps, InkProps {
  wide: boolean;
}

function NextAlarm(props: SummaryProps) {
  const { entry, ink } = props;
  const { card } = entry;
  return (
    <View style={layout.fill}>
      <View style={layout.spread}>
        <Line size={11} color={widgetColors.softText} capitals>
          {entry.day}
        </Line>
        <Streak streak={entry.streak} color={ink.streak} />
      </View>
      <View style={styles.time}>
        <Title card={card} ink={ink} size={40} />
      </View>
      <Line ticks>{countdownText(props)}</Line>
      <Line color={widgetColors.softText}>{card.label}</Line>
      <View style={[layout.row, styles.foot]}>
        <Glyph icon={card.icon} size={16} color={widgetColors.morning} />
        <Line weight="semibold">{card.detail}</Line>
      </View>
    </View>
  );
}

/** All of a small widget, and the left half of a medium one. */
export function Summary(props: SummaryProps) {
  const { entry, ink, wide } = props;
  const { card } = entry;
  if (card.state === 'next') return <NextAlarm {...props} />;

  const { tint } = ink;
  return (
    <View style={layout.fill}>
      <View style={[layout.spread, styles.head]}>
        <Glyph icon={card.icon} size={28} color={tint} />
        <Streak streak={entry.streak} color={ink.streak} />
      </View>
      <Title card={card} ink={ink} size={card.action ? 22 : 20} />
      {card.action ? (
        <>
          <View style={layout.spread}>
            <Line weight="semibold" color={ink.text} ticks>
              {countdownText(props)}
            </Line>
            {wide && <Line color={ink.text}>{card.detail}</Line>}
          </View>
          <View style={[layout.centred, styles.foot, styles.action, { backgroundColor: ink.button }]}>
            <Line size={14} weight="semibold">
              {card.action}
            </Line>
          </View>
        </>
      ) : (
        <>
          <Line weight={card.state === 'won' ? 'semibold' : 'regular'} color={tint} lines={2}>
            {card.detail}
          </Line>
          <View style={styles.foot}>{!wide && <Line>{entry.footer}</Line>}</View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { marginBottom: 4 },
  time: { marginTop: 3 },
  foot: { marginTop: 'auto' },
  action: { height: 38, borderRadius: 12 },
});

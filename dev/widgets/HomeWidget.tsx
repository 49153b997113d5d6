import { StyleSheet, View } from 'react-native';

import { Backdrop } from './parts/Backdrop';
import { inkOf } from './parts/ink';
import { layout } from './parts/layout';
import { Line } from './parts/Line';
import { Streak } from './parts/Streak';
import { Summary } from './parts/Summary';
import { Tap } from './parts/Tap';
import { Title } from './parts/Title';
import { Week } from './parts/Week';
import { countdownText } from './systemTime';
import type { WidgetProps } from './useWidgets';

interface HomeWidgetProps extends WidgetProps {
  wide?: boolean;
}

interface CardWidgetProps extends HomeWidgetProps {
  backdrop?: boolean;
}

/** Small and medium on iOS, which are 2×2 and 4×2 on Android. */
export function CardWidget({ wide = false, backdrop = true, ...props }: CardWidgetProps) {
  const { entry, onOpen } = props;
  const ringing = entry.card.state === 'ringing';
  const ink = inkOf(entry.card, backdrop);
  return (
    <Tap
      name={`${wide ? 'Medium' : 'Small'} widget. ${entry.spoken}`}
      onPress={() => onOpen(entry.link)}
      style={[styles.widget, styles.card]}
    >
      {backdrop && <Backdrop kind={ringing ? 'ringing' : 'scene'} />}
      <Summary {...props} ink={ink} wide={wide} />
      {wide && !ringing && <Week entry={entry} ink={ink} />}
    </Tap>
  );
}

/** Android's 2×1 and 4×1. */
export function StripWidget({ wide = false, ...props }: HomeWidgetProps) {
  const { entry, onOpen } = props;
  const { card } = entry;
  const ringing = card.state === 'ringing';
  const ink = inkOf(card, true);
  return (
    <Tap
      name={`${wide ? 'Wide' : 'Narrow'} one-row widget. ${entry.spoken}`}
      onPress={() => onOpen(entry.link)}
      style={[styles.widget, styles.strip]}
    >
      <Backdrop kind={ringing ? 'ringing' : 'plain'} />
      <View style={layout.fill}>
        <Title card={card} ink={ink} size={card.state === 'next' ? 22 : 16} />
        <View style={layout.row}>
          {!ringing && <Line size={12}>{entry.day ?? card.detail}</Line>}
          {(ringing || wide) && (
            <Line ticks size={12} color={ink.text}>
              {countdownText(props)}
            </Line>
          )}
        </View>
      </View>
      {wide && (
        <View style={styles.side}>
          <Streak streak={entry.streak} color={ink.streak} />
          <Line size={12} color={ink.text}>
            {card.state === 'next' ? card.detail : (card.action ?? entry.footer)}
          </Line>
        </View>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  widget: { flexDirection: 'row', borderRadius: 22, overflow: 'hidden' },
  card: { height: 164, padding: 15, gap: 16 },
  strip: { height: 74, paddingHorizontal: 14, gap: 8, alignItems: 'center' },
  side: { alignItems: 'flex-end', gap: 4 },
});

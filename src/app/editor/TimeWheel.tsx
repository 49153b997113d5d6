import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/constants/theme';
import type { LocalTime } from '@/domain/time/wallClock';
import { useLocale } from '@/hooks/useAppState';

import { ROW_HEIGHT, Wheel } from './Wheel';

const twoDigits = (count: number) =>
  Array.from({ length: count }, (_, number) => String(number).padStart(2, '0'));
const MINUTES = twoDigits(60);
const HOURS = twoDigits(24);
const HOURS_12 = Array.from({ length: 12 }, (_, hour) => String(hour || 12));
const PERIODS = ['AM', 'PM'];

interface TimeWheelProps {
  time: LocalTime;
  onChange: (time: LocalTime) => void;
}

/** As on the system's wheel, minutes wrap by themselves, and hours that pass 12 turn AM and PM. */
export function TimeWheel({ time, onChange }: TimeWheelProps) {
  const { hour12 } = useLocale();
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const hours = hour12 ? HOURS_12 : HOURS;
  const move = (byHours: number, byMinutes: number) =>
    onChange(`${HOURS.at((hour + byHours) % 24)}:${MINUTES.at((minute + byMinutes) % 60)}`);

  return (
    <View role="group" aria-label="Time" style={styles.wheels}>
      <View style={styles.band} />
      <Wheel label="Hour" options={hours} index={hour % hours.length} onTurn={(rows) => move(rows, 0)} />
      <Wheel label="Minute" options={MINUTES} index={minute} onTurn={(rows) => move(0, rows)} />
      {hour12 && (
        <Wheel
          label="AM or PM"
          options={PERIODS}
          index={Math.floor(hour / 12)}
          onTurn={(rows) => move(rows * 12, 0)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  band: {
    position: 'absolute',
    width: '100%',
    height: ROW_HEIGHT,
    borderRadius: radius.card,
    backgroundColor: `${colors.text}1C`,
  },
});

import { useLayoutEffect, useRef } from 'react';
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

const partsOf = (time: LocalTime) => ({ hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) });

interface TimeWheelProps {
  time: LocalTime;
  onChange: (time: LocalTime) => void;
}

/** As on the system's wheel, minutes wrap by themselves, and hours that pass 12 turn AM and PM. */
export function TimeWheel({ time, onChange }: TimeWheelProps) {
  const { hour12 } = useLocale();
  const { hour, minute } = partsOf(time);
  const hours = hour12 ? HOURS_12 : HOURS;

  // Several turns can land before one render.
  const latest = useRef(time);
  useLayoutEffect(() => void (latest.current = time), [time]);
  function move(byHours: number, byMinutes: number) {
    const from = partsOf(latest.current);
    latest.current = `${HOURS.at((from.hour + byHours) % 24)}:${MINUTES.at((from.minute + byMinutes) % 60)}`;
    onChange(latest.current);
  }
  function turnPeriod(rows: number) {
    const isMorning = partsOf(latest.current).hour < 12;
    if (isMorning ? rows > 0 : rows < 0) move(12, 0);
  }

  return (
    <View role="group" aria-label="Time" style={styles.wheels}>
      <View style={styles.band} />
      <Wheel label="Hour" options={hours} index={hour % hours.length} onTurn={(rows) => move(rows, 0)} />
      <Wheel label="Minute" options={MINUTES} index={minute} onTurn={(rows) => move(0, rows)} />
      {hour12 && (
        <Wheel label="AM or PM" options={PERIODS} index={Math.floor(hour / 12)} onTurn={turnPeriod} />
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

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useSeparator } from '@/components/display';
import { Icon } from '@/components/Icon';
import { Note } from '@/components/Note';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, space } from '@/constants/theme';
import type { Alarm } from '@/domain/alarms/alarm';
import { describeDays, nameAlarm } from '@/domain/alarms/words';
import { describeMission, MISSIONS } from '@/domain/missions/missions';
import { asEntitled } from '@/domain/pro/entitlement';
import { clockFace, formatDate, formatTime } from '@/domain/time/words';
import { useActions } from '@/hooks/useActions';
import { useAppState, useLocale } from '@/hooks/useAppState';
import { useAttempt } from '@/hooks/useAttempt';

import type { AlarmQuestion } from './AlarmSheet';
import { type SwipeAction, SwipeCard } from './SwipeCard';
import { useSkipNext } from './useSkipNext';

const NO_BREAK = '\u00a0';

interface AlarmRowProps {
  alarm: Alarm;
  onEdit: () => void;
  onAsk: (question: AlarmQuestion | null) => void;
}

export function AlarmRow({ alarm, onEdit, onAsk }: AlarmRowProps) {
  const { setEnabled } = useActions();
  const locale = useLocale();
  const separator = useSeparator();
  const isPro = useAppState(({ entitlement }) => entitlement.isPro);
  const { attempt, refusal, clearRefusal } = useAttempt();
  // A clash is about the other alarms as they were.
  const alarms = useAppState((state) => state.alarms);
  const [judged, setJudged] = useState(alarms);
  if (judged !== alarms) {
    setJudged(alarms);
    clearRefusal();
  }
  const skip = useSkipNext(alarm, attempt, onAsk);

  const mission = asEntitled(alarm, isPro);
  const { digits, period } = clockFace(alarm.time, locale);
  const days = describeDays(alarm, locale);
  const name = `${nameAlarm(alarm, locale)}, ${days}`;
  const details = [
    describeMission(mission),
    days,
    alarm.label,
    mission.smartWakeMinutes && `Smart${NO_BREAK}Wake`,
    mission.bedtimeLockAt && `Lock from ${formatTime(mission.bedtimeLockAt, locale).replace(' ', NO_BREAK)}`,
  ].filter(Boolean);
  const ink = alarm.enabled ? colors.text : colors.secondaryText;

  const actions: SwipeAction[] = [
    { title: 'Delete', icon: 'trash', fill: colors.destructiveFill, onPress: () => onAsk('delete') },
  ];
  if (skip)
    actions.unshift({
      title: skip.title,
      icon: 'play-skip-forward',
      fill: colors.selected,
      onPress: skip.onPress,
    });

  return (
    <SwipeCard actions={actions}>
      {(open) => (
        <>
          <Touchable
            aria-label={[formatTime(alarm.time, locale), ...details].join(', ')}
            accessibilityHint="Edits this alarm"
            onPress={() => !open && onEdit()}
            style={styles.face}
          >
            <View style={styles.time}>
              <Text preset="time" color={ink}>
                {digits}
              </Text>
              {period && (
                <Text preset="strong" maxScale={1.3} color={ink}>
                  {period}
                </Text>
              )}
            </View>
            <View style={styles.details}>
              <Icon
                inline
                name={`mdi:${MISSIONS[mission.missionType].icon}`}
                size={18}
                color={alarm.enabled ? colors.morning : ink}
              />
              <Text preset="secondary" style={styles.words}>
                {details.join(separator)}
              </Text>
            </View>
          </Touchable>
          <View style={styles.controls}>
            <Touchable
              aria-label={`More for ${name}`}
              onPress={() => !open && onAsk('options')}
              style={styles.more}
            >
              <Icon name="ellipsis-horizontal" color={colors.secondaryText} />
            </Touchable>
            <Switch
              label={name}
              checked={alarm.enabled}
              onChange={(on) => !open && attempt(() => setEnabled(alarm.id, on))}
            />
          </View>
          {skip?.skipped && (
            <View style={styles.skipped}>
              <Icon inline name="play-skip-forward" size={16} color={colors.morning} />
              <Text size={14} style={styles.words}>
                Skipping {formatDate(skip.date, 'short', locale)}
              </Text>
              <Button
                variant="link"
                title="Undo"
                aria-label={`Undo skip of ${name}`}
                onPress={skip.onPress}
              />
            </View>
          )}
          {refusal && (
            <View style={styles.refusal}>
              <Note tone="error">{refusal.message}</Note>
            </View>
          )}
        </>
      )}
    </SwipeCard>
  );
}

const styles = StyleSheet.create({
  face: { paddingHorizontal: space.margin, paddingTop: space.gap, paddingBottom: space.margin, gap: 2 },
  time: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
  details: { flexDirection: 'row', gap: 6 },
  words: { flex: 1 },
  controls: { position: 'absolute', top: 14, right: space.margin, flexDirection: 'row', gap: space.hair },
  more: { width: space.target, alignItems: 'center', justifyContent: 'center' },
  skipped: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    marginLeft: space.margin,
    paddingRight: space.tight,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  refusal: { paddingHorizontal: space.margin, paddingBottom: space.margin },
});

import { useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { type AlarmDraft, NEW_ALARM } from '@/domain/alarms/alarm';
import { withoutPastDate } from '@/domain/alarms/draftRing';
import { useApp } from '@/hooks/AppContext';
import { useAppState } from '@/hooks/useAppState';
import { useAttempt } from '@/hooks/useAttempt';
import { situationOf } from '@/store/selectors';

import type { RouteProps } from '../navigation/routes';
import { AlarmRow } from './AlarmRow';
import { type AlarmQuestion, AlarmSheet } from './AlarmSheet';
import { Hero } from './Hero';
import { NoAlarms } from './NoAlarms';
import { Notices } from './Notices';
import { Obstacles } from './Obstacles';
import { SpentRingWarning } from './SpentRingWarning';
import { StreakWarning } from './StreakWarning';

export function AlarmsScreen({ navigation }: RouteProps<'Alarms'>) {
  const { services, store } = useApp();
  const { alarms, unread } = useAppState(({ alarms, unread }) => ({ alarms, unread }));
  const { attempt, refusal, clearRefusal } = useAttempt();
  const [asking, setAsking] = useState<{ id: string; question: AlarmQuestion } | null>(null);
  const askedAbout = alarms.find(({ id }) => id === asking?.id);
  const edit = (alarm: AlarmDraft) =>
    navigation.navigate('Editor', {
      alarm: withoutPastDate(alarm, situationOf(store.getState(), services.clock)),
    });

  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    if (refusal) scroll.current?.scrollTo({ y: 0 });
  }, [refusal]);

  return (
    <Screen
      scrollRef={scroll}
      header={
        <View style={styles.toolbar}>
          <Text role="heading" preset="title" style={styles.title}>
            Alarms
          </Text>
          <IconButton icon="stats-chart" label="Stats" onPress={() => navigation.navigate('Stats')} />
          <IconButton
            icon="settings-sharp"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      }
      footer={<Button icon="add" title="Add alarm" onPress={() => edit(NEW_ALARM)} />}
      sheet={
        asking &&
        askedAbout && (
          <AlarmSheet
            alarm={askedAbout}
            question={asking.question}
            onAsk={(question) => setAsking(question && { ...asking, question })}
          />
        )
      }
    >
      {refusal && (
        <Banner
          tone="error"
          title={refusal.message}
          actions={[{ title: 'Dismiss', onPress: clearRefusal }]}
        />
      )}
      {alarms.length > 0 && <Hero attempt={attempt} />}
      <Obstacles attempt={attempt} />
      <Notices attempt={attempt} onRenew={() => navigation.navigate('Paywall')} />
      <SpentRingWarning onSetAlarm={edit} />
      <StreakWarning attempt={attempt} onSetAlarm={edit} />
      {alarms.length === 0 && !unread && <NoAlarms />}
      {[...alarms]
        .sort((a, b) => a.time.localeCompare(b.time))
        .map((alarm) => (
          <AlarmRow
            key={alarm.id}
            alarm={alarm}
            onEdit={() => edit(alarm)}
            onAsk={(question) => setAsking(question && { id: alarm.id, question })}
          />
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: space.tight + 2 },
  title: { flex: 1 },
});

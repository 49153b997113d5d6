import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Note } from '@/components/Note';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { colors, space } from '@/constants/theme';
import { soundFor } from '@/domain/alarms/sounds';
import type { RefusedField } from '@/domain/Refusal';
import { useActions } from '@/hooks/useActions';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';

import { DeleteSheet } from '../alarms/DeleteSheet';
import type { RouteProps } from '../navigation/routes';
import { BedtimeLockField } from './BedtimeLockField';
import { DateSheet } from './DateSheet';
import { DaysField } from './DaysField';
import { LabelField } from './LabelField';
import { DEFAULT_BEDTIME, LockTimeSheet } from './LockTimeSheet';
import { MissionField } from './MissionField';
import { NextRingLine } from './NextRingLine';
import { RefusalNote } from './RefusalNote';
import { SilentField } from './SilentField';
import { SmartWakeField } from './SmartWakeField';
import { DEFAULT_WINDOW, SmartWakeSheet } from './SmartWakeSheet';
import { SoundSheet } from './SoundSheet';
import { TimeWheel } from './TimeWheel';
import { useBedtimeLockSetup } from './useBedtimeLockSetup';
import { useDraft } from './useDraft';
import { useProChoice } from './useProChoice';
import { useReveal } from './useReveal';

const PICKERS = { date: DateSheet, sound: SoundSheet, smartWake: SmartWakeSheet, lockTime: LockTimeSheet };

export function EditorScreen(props: RouteProps<'Editor'>) {
  const { alarm } = props.route.params;
  const { appLock } = useServices();
  const { saveAlarm } = useActions();
  const { draft, onChange: changeDraft, finish, leaving } = useDraft(props);
  const { attempt, busy, refusal, clearRefusal } = useAttempt();
  const setUpLock = useBedtimeLockSetup();
  const [sheet, setSheet] = useState<keyof typeof PICKERS | 'delete' | null>(null);
  const { scrollRef, formRef, reveal } = useReveal();

  const onChange: typeof changeDraft = (change) => {
    clearRefusal();
    changeDraft(change);
  };
  const field = { draft, onChange };

  const choosePro = useProChoice(props, (choice) => {
    if (choice === 'bedtimeLock') {
      void attempt(() =>
        setUpLock().then(() => onChange({ bedtimeLockAt: alarm.bedtimeLockAt ?? DEFAULT_BEDTIME })),
      );
    } else if (choice === 'smartWake') {
      onChange({ smartWakeMinutes: draft.smartWakeMinutes ?? DEFAULT_WINDOW });
      setSheet('smartWake');
    } else onChange({ missionType: choice });
  });

  // Someone who saves an alarm expects it to ring.
  const save = () => attempt(() => saveAlarm({ ...draft, enabled: true }).then(finish));

  const refusalOf = (...fields: RefusedField[]) =>
    refusal?.field && fields.includes(refusal.field) && <RefusalNote refusal={refusal} reveal={reveal} />;

  function drawSheet() {
    const close = () => setSheet(null);
    if (leaving) {
      return (
        <ConfirmSheet
          title="Discard your changes?"
          message={alarm.id ? 'The alarm stays as it was.' : 'This alarm isn’t saved, so it won’t ring.'}
          confirmTitle="Discard changes"
          cancelTitle="Keep editing"
          onConfirm={leaving.discard}
          onCancel={leaving.stay}
        />
      );
    }
    if (!sheet) return null;
    if (sheet === 'delete') {
      return alarm.id ? (
        <DeleteSheet alarm={{ ...alarm, id: alarm.id }} onDeleted={finish} onCancel={close} />
      ) : null;
    }
    const Picker = PICKERS[sheet];
    return <Picker {...field} onClose={close} />;
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen
        scrollRef={scrollRef}
        header={
          <Header
            title={alarm.id ? 'Edit alarm' : 'New alarm'}
            onClose={props.navigation.goBack}
            right={
              alarm.id ? (
                <IconButton
                  icon="trash"
                  label="Delete alarm"
                  color={colors.destructiveText}
                  onPress={() => setSheet('delete')}
                />
              ) : null
            }
          />
        }
        footer={
          <>
            {refusal && !refusal.field && <Note tone="error">{refusal.message}</Note>}
            <Button title="Save" busy={busy} onPress={save} />
          </>
        }
        sheet={drawSheet()}
      >
        <View ref={formRef} collapsable={false} style={styles.form}>
          <View style={styles.time}>
            <TimeWheel time={draft.time} onChange={(time) => onChange({ time })} />
            <NextRingLine draft={draft} />
          </View>
          {refusalOf('time')}
          <DaysField {...field} onPickDate={() => setSheet('date')} />
          {refusalOf('days', 'date')}
          <MissionField {...field} kept={alarm.missionType} onChoosePro={choosePro} />
          {refusalOf('mission')}
          <RowGroup>
            <LabelField {...field} reveal={reveal}>
              {refusalOf('label')}
            </LabelField>
            <Row title="Sound" value={soundFor(draft.sound).name} onPress={() => setSheet('sound')} />
            <SilentField {...field} />
            <SmartWakeField
              draft={draft}
              onPress={() => (draft.smartWakeMinutes ? setSheet('smartWake') : choosePro('smartWake'))}
            >
              {refusalOf('smartWake')}
            </SmartWakeField>
            {appLock.available && (
              <BedtimeLockField
                {...field}
                reveal={reveal}
                onTurnOn={() => choosePro('bedtimeLock')}
                onPickTime={() => setSheet('lockTime')}
              >
                {refusalOf('bedtimeLock')}
              </BedtimeLockField>
            )}
          </RowGroup>
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  time: { gap: space.hair },
  form: { gap: 10, marginTop: -space.hair },
});

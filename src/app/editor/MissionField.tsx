import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { useDisplay, useLargeText } from '@/components/display';
import { Icon } from '@/components/Icon';
import { Note } from '@/components/Note';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';
import {
  DIFFICULTIES,
  hasDifficulty,
  MISSION_TYPES,
  MISSIONS,
  missionTarget,
  type MissionType,
} from '@/domain/missions/missions';
import { asEntitled } from '@/domain/pro/entitlement';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';

import type { FieldProps } from './useDraft';

const DIFFICULTY_NAMES = { easy: 'Easy', normal: 'Normal', hard: 'Hard' };
/** The narrowest screen on which every mission's name fits in one row, at the default text size. */
const ONE_ROW_WIDTH = 360;

interface MissionFieldProps extends FieldProps {
  /** The stored alarm's mission, which it may keep after Pro has lapsed. */
  kept: MissionType;
  onChoosePro: (missionType: MissionType) => void;
}

export function MissionField({ draft, kept, onChange, onChoosePro }: MissionFieldProps) {
  const { tryMission } = useActions();
  const isPro = useAppState(({ entitlement }) => entitlement.isPro);
  const cameraDenied = useAppState(({ permissions }) => permissions.camera === 'denied');
  const { width } = useSafeAreaFrame();
  const largeText = useLargeText();
  const wrapped = width < ONE_ROW_WIDTH * useDisplay().fontScale;

  return (
    <View style={styles.field}>
      <View style={[styles.heading, !largeText && styles.snug]}>
        <Text role="heading" preset="section">
          Mission
        </Text>
        <Button variant="link" title="Try mission" style={styles.flush} onPress={() => tryMission(draft)} />
      </View>
      <View role="radiogroup" aria-label="Mission" style={styles.tiles}>
        {MISSION_TYPES.map((missionType) => {
          const { name, icon, proOnly } = MISSIONS[missionType];
          const chosen = missionType === draft.missionType;
          const locked = proOnly && !isPro;
          return (
            <Touchable
              key={missionType}
              role="radio"
              aria-label={locked ? `${name}, Pro` : name}
              aria-checked={chosen}
              onPress={() =>
                locked && (chosen || missionType !== kept)
                  ? onChoosePro(missionType)
                  : onChange({ missionType })
              }
              style={[
                styles.tile,
                wrapped && styles.wideTile,
                largeText && styles.halfTile,
                chosen && styles.chosen,
              ]}
            >
              <Icon name={`mdi:${icon}`} size={26} color={chosen ? colors.morning : colors.text} />
              <Text size={width < 385 && !wrapped ? 11 : 12}>{name}</Text>
              {locked && (
                <View style={styles.lock}>
                  <Icon inline name="lock-closed" size={11} color={colors.gold} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
      {hasDifficulty(draft.missionType) && (
        <Segmented
          label="Difficulty"
          options={DIFFICULTIES.map((difficulty) => ({
            value: difficulty,
            title: `${DIFFICULTY_NAMES[difficulty]} · ${missionTarget({ ...draft, difficulty })}`,
          }))}
          value={draft.difficulty}
          onChange={(difficulty) => onChange({ difficulty })}
        />
      )}
      {cameraDenied && MISSIONS[asEntitled(draft, isPro).missionType].usesCamera && (
        <Note tone="warning">
          The camera isn’t allowed, so you’ll get math instead. Allow it in Settings.
        </Note>
      )}
      {draft.missionType === 'sky' && (
        <Note>This mission needs daylight. If you get up before dawn, choose another.</Note>
      )}
      {MISSIONS[draft.missionType].proOnly && !isPro && (
        <Note tone="warning">Pro has ended, so this alarm rings with easy push-ups until you renew.</Note>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.gap },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.margin,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  flush: { marginHorizontal: -space.tight },
  snug: { marginTop: -space.tight, marginBottom: -space.gap },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: space.hair,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  wideTile: { flexBasis: '30%' },
  halfTile: { flexBasis: '45%' },
  chosen: { borderColor: colors.morning, backgroundColor: colors.morningTint },
  lock: { position: 'absolute', top: space.hair, right: space.hair },
});

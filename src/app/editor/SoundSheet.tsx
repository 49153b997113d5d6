import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { soundFor, type SoundId, SOUNDS } from '@/domain/alarms/sounds';
import { SECOND } from '@/domain/time/units';
import { useAppState } from '@/hooks/useAppState';
import { useServices } from '@/hooks/useServices';

import { type PickerProps, PickerSheet } from './PickerSheet';

const PREVIEW_LENGTH = 10 * SECOND;

export function SoundSheet({ draft, onChange, onClose }: PickerProps) {
  const { clock, feedback } = useServices();
  const foreground = useAppState((state) => state.foreground);
  const [playing, setPlaying] = useState<SoundId | null>(null);
  if (playing && !foreground) setPlaying(null);

  useEffect(() => {
    if (!playing) return;
    const stops = [feedback.preview(playing), clock.after(PREVIEW_LENGTH, () => setPlaying(null))];
    return () => stops.forEach((stop) => stop());
  }, [clock, feedback, playing]);

  return (
    <PickerSheet title="Sound" onClose={onClose}>
      <Text preset="secondary" centered>
        From gentle to brutal. Tap one to hear it.
      </Text>
      <View role="radiogroup" aria-label="Sound">
        {SOUNDS.map(({ id, name, character }) => {
          const chosen = id === soundFor(draft.sound).id;
          return (
            <Touchable
              key={id}
              role="radio"
              aria-label={`${name}, ${character}`}
              aria-checked={chosen}
              onPress={() => {
                onChange({ sound: id });
                setPlaying(playing === id ? null : id);
              }}
              style={[styles.sound, chosen && styles.chosen]}
            >
              <Icon
                name={playing === id ? 'stop-circle' : 'play-circle'}
                size={32}
                color={chosen ? colors.link : colors.secondaryText}
              />
              <View style={styles.words}>
                <Text preset="strong">{name}</Text>
                <Text preset="secondary">{character}</Text>
              </View>
              {chosen && <Icon name="checkmark" size={22} color={colors.link} />}
            </Touchable>
          );
        })}
      </View>
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  sound: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.gap,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  chosen: { backgroundColor: colors.raised },
  words: { flex: 1 },
});

import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';

import { useLargeText, useTextScale } from '@/components/display';
import { Text } from '@/components/Text';
import { fonts } from '@/constants/fonts';
import { colors, space } from '@/constants/theme';
import { LABEL_LIMIT } from '@/domain/alarms/alarm';

import { RowNotes } from './RowNotes';
import type { FieldProps } from './useDraft';
import type { Reveal } from './useReveal';

const COUNT_FROM = LABEL_LIMIT - 10;

interface LabelFieldProps extends FieldProps {
  reveal: Reveal;
  children: ReactNode;
}

export function LabelField({ draft, onChange, reveal, children }: LabelFieldProps) {
  const fontSize = 16 * useTextScale();
  const stacked = useLargeText();
  const { length } = [...draft.label];
  const row = useRef<View>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => reveal(row.current, space.target));
    return () => subscription.remove();
  }, [reveal]);

  return (
    <>
      <View ref={row} collapsable={false} style={styles.row}>
        <View style={stacked && styles.ownLine}>
          <Text aria-hidden>Label</Text>
          {length >= COUNT_FROM && (
            <Text preset="caption" color={length > LABEL_LIMIT ? colors.destructiveText : undefined} tabular>
              {length}/{LABEL_LIMIT}
            </Text>
          )}
        </View>
        <TextInput
          aria-label="Label"
          value={draft.label}
          onChangeText={(label) => onChange({ label: label.replaceAll('\n', ' ') })}
          // It wraps so that a long label shows whole. Return still ends the typing.
          multiline
          blurOnSubmit
          onSubmitEditing={Keyboard.dismiss}
          scrollEnabled={false}
          placeholder="Optional"
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          enterKeyHint="done"
          autoComplete="off"
          allowFontScaling={false}
          style={[styles.input, { fontSize, textAlign: stacked ? 'left' : 'right' }]}
        />
      </View>
      <RowNotes>{children}</RowNotes>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.gap },
  ownLine: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    width: '100%',
    marginTop: space.tight,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingTop: 13,
    paddingBottom: 13,
    paddingHorizontal: 0,
    // A phone grows the field with its text by itself. A browser has to be told to.
    ...{ fieldSizing: 'content' },
    color: colors.text,
    fontFamily: fonts.regular,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { useLargeText } from './display';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  right?: ReactNode;
}

export function Header({ title, onBack, onClose, right }: HeaderProps) {
  const side = [styles.side, useLargeText() && styles.narrow];
  return (
    <View style={styles.header}>
      <View style={side}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
        {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      </View>
      {title ? (
        <Heading style={styles.title}>
          <Text preset="strong" maxScale={1.3} centered>
            {title}
          </Text>
        </Heading>
      ) : null}
      <View style={[side, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: space.target,
  },
  side: { minWidth: 68, flexDirection: 'row' },
  narrow: { minWidth: space.target },
  right: { justifyContent: 'flex-end' },
  title: { flex: 1 },
});

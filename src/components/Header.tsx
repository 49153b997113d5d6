import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  right?: ReactNode;
}

export function Header({ title, onBack, onClose, right }: HeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
        {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      </View>
      {title ? (
        <Text role="heading" preset="strong" maxScale={1.15} centered style={styles.title}>
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.right]}>{right}</View>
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
  right: { justifyContent: 'flex-end' },
  title: { flex: 1 },
});

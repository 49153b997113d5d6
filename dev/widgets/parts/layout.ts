import { StyleSheet } from 'react-native';

export const layout = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  spread: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
  fill: { flex: 1, minWidth: 0 },
  centred: { alignItems: 'center', justifyContent: 'center' },
});

import { StyleSheet, View } from 'react-native';

import { CardWidget, StripWidget } from './HomeWidget';
import { layout } from './parts/layout';
import { type SurfaceProps, useWidgets } from './useWidgets';

export function HomeWidgets(surface: SurfaceProps) {
  const props = useWidgets(surface);
  return (
    <View style={styles.column}>
      <CardWidget {...props} wide />
      <View style={styles.row}>
        <View style={layout.fill}>
          <CardWidget {...props} />
        </View>
        <View style={layout.fill}>{props.platform === 'android' && <StripWidget {...props} />}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch', gap: 16 },
  row: { flexDirection: 'row', gap: 16 },
});

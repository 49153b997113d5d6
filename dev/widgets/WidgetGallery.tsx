import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { widgetColors } from '@/constants/widgetArt';
import { widgetFile } from '@/domain/widgets/widgetFile';

import { FakeWidgets, type SavedWidgets } from '../FakeWidgets';
import { BareWidgets } from './BareWidgets';
import { DynamicIsland } from './DynamicIsland';
import { CardWidget, StripWidget } from './HomeWidget';
import { InlineWidget } from './InlineWidget';
import { LiveActivities } from './LiveActivities';
import { LockWidgets } from './LockWidgets';
import { layout } from './parts/layout';
import { Line } from './parts/Line';
import { type Scene, scenes } from './scenes';
import { type SurfaceProps, useWidgets } from './useWidgets';

const WALLPAPER = '#3B4252';

function play({ visits, now }: Scene, platform: 'ios' | 'android'): SurfaceProps {
  const host = { offsetAt: visits[0].offsetAt, platform: () => platform };
  let saved: SavedWidgets | undefined;
  for (const visit of visits) {
    const open = new FakeWidgets({ ...host, now: () => visit.now, inForeground: () => true }, saved);
    void open.publish(JSON.stringify(widgetFile(visit)));
    saved = open.save();
  }
  const widgets = new FakeWidgets({ ...host, now: () => now, inForeground: () => false }, saved);
  return { widgets, now, onOpen: () => undefined };
}

interface SceneProps {
  ios: SurfaceProps;
  android: SurfaceProps;
}

function Families({ ios, android }: SceneProps) {
  const onIos = useWidgets(ios);
  const onAndroid = useWidgets(android);
  return (
    <View style={styles.row}>
      <View style={styles.narrow}>
        <CardWidget {...onIos} />
      </View>
      <View style={styles.wide}>
        <CardWidget {...onIos} wide />
      </View>
      <View style={[layout.centred, styles.lock]}>
        <InlineWidget {...ios} />
        <LockWidgets {...ios} />
      </View>
      <View style={styles.wide}>
        <StripWidget {...onAndroid} wide />
        <View style={styles.narrow}>
          <StripWidget {...onAndroid} />
        </View>
      </View>
    </View>
  );
}

function Modes({ ios }: SceneProps) {
  return (
    <View style={styles.row}>
      <BareWidgets {...ios} />
    </View>
  );
}

function Activities({ ios, android }: SceneProps) {
  return (
    <View style={styles.row}>
      <View style={styles.activity}>
        <LiveActivities {...ios} />
      </View>
      {ios.widgets.activities().some(({ ended }) => !ended) && (
        <View style={styles.activity}>
          <DynamicIsland {...ios} form="expanded" />
          <View style={styles.row}>
            <DynamicIsland {...ios} />
            <DynamicIsland {...ios} form="minimal" />
          </View>
        </View>
      )}
      <View style={styles.activity}>
        <LiveActivities {...android} />
      </View>
    </View>
  );
}

/** Every state in every form, each drawn from a file that the app's own code wrote. */
export function WidgetGallery() {
  const [played] = useState(() =>
    scenes().map((scene) => ({ name: scene.name, ios: play(scene, 'ios'), android: play(scene, 'android') })),
  );
  const sections = [
    {
      title: 'Widgets',
      forms: 'Small, medium, the three lock-screen families, and Android’s 4×1 and 2×1',
      Row: Families,
      rows: played,
    },
    {
      title: 'StandBy and tinted',
      forms: 'StandBy by day and in the dark, and small and medium on a tinted home screen',
      Row: Modes,
      rows: played,
    },
    {
      title: 'Live activities',
      forms: 'Lock screen, Dynamic Island (expanded, compact, minimal), and Android’s notification',
      Row: Activities,
      rows: played.filter(({ ios }) => ios.widgets.activities().length > 0),
    },
  ];
  return (
    <View>
      {sections.map(({ title, forms, Row, rows }) => (
        <View key={title} role="region" aria-label={title} style={styles.section}>
          <View>
            <Line size={28} weight="bold">
              {title}
            </Line>
            <Line size={15} color={widgetColors.softText} lines={3}>
              {forms}, as the dev phone draws them.
            </Line>
          </View>
          {rows.map(({ name, ...scene }) => (
            <View key={name} style={styles.scene}>
              <Line color={widgetColors.softText} capitals>
                {name}
              </Line>
              <Row {...scene} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { padding: 24, gap: 18, backgroundColor: WALLPAPER },
  scene: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 16 },
  narrow: { width: 164 },
  wide: { width: 350, gap: 16 },
  lock: { width: 260, gap: 20 },
  activity: { width: 366, gap: 10 },
});

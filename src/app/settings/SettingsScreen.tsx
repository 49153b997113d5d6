import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/Header';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { colors, space } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';

import { LEGAL_PAGES, NO_MEDICAL_ADVICE } from '../legal/pages';
import type { RouteProps } from '../navigation/routes';
import { AlarmSettings } from './AlarmSettings';
import { EraseSheet } from './EraseSheet';
import { PermissionSettings } from './PermissionSettings';
import { ProSettings } from './ProSettings';
import { RestDaySettings } from './RestDaySettings';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>) {
  const { device } = useServices();
  const [erasing, setErasing] = useState(false);
  const openPaywall = () => navigation.navigate('Paywall');

  return (
    <Screen
      header={<Header title="Settings" onBack={navigation.goBack} />}
      sheet={
        erasing && (
          <EraseSheet onErased={() => navigation.popTo('Alarms')} onCancel={() => setErasing(false)} />
        )
      }
    >
      <ProSettings onUpgrade={openPaywall} />
      <AlarmSettings />
      <RestDaySettings />
      <PermissionSettings onUpgrade={openPaywall} />
      <Section title="About" footnote={NO_MEDICAL_ADVICE}>
        <RowGroup>
          {(['privacy', 'terms', 'licences'] as const).map((page) => (
            <Row
              key={page}
              {...LEGAL_PAGES[page]}
              iconColor={colors.secondaryText}
              onPress={() => navigation.navigate('Legal', { page })}
            />
          ))}
          <Row
            icon="information-circle"
            iconColor={colors.secondaryText}
            title="Version"
            value={device.appVersion}
          />
        </RowGroup>
      </Section>
      <View style={styles.danger}>
        <RowGroup>
          <Row destructive icon="trash" title="Erase all data" onPress={() => setErasing(true)} />
        </RowGroup>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  danger: { marginVertical: space.gap },
});

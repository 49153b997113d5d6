import { StyleSheet, View } from 'react-native';

import { deferred } from '@/components/deferred';
import { Header } from '@/components/Header';
import { Icon, type IconName } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/theme';

import type { RouteProps } from '../navigation/routes';
import { LEGAL_PAGES } from './pages';
import { PRIVACY, type Statement, TERMS } from './statements';

const LicencesPage = deferred(async () => (await import('./LicencesPage')).LicencesPage);

export function LegalScreen({ navigation, route }: RouteProps<'Legal'>) {
  const { page } = route.params;
  const { title, icon } = LEGAL_PAGES[page];
  const header = <Header title={title} onBack={navigation.goBack} />;
  if (page === 'licences') return <LicencesPage header={header} />;
  return (
    <Screen header={header} contentStyle={styles.page}>
      <StatementText icon={icon} {...(page === 'privacy' ? PRIVACY : TERMS)} />
    </Screen>
  );
}

interface StatementTextProps extends Statement {
  icon: IconName;
}

function StatementText({ icon, headline, summary, sections }: StatementTextProps) {
  return (
    <>
      <View style={styles.opening}>
        <Icon name={icon} size={40} color={colors.link} />
        <Text preset="title">{headline}</Text>
        <Text>{summary}</Text>
      </View>
      {sections.map(([heading, text]) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" aria-level={2} preset="strong">
            {heading}
          </Text>
          <Text preset="secondary" size={16}>
            {text}
          </Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.section },
  opening: { gap: space.tight, paddingTop: space.gap },
  section: { gap: space.hair },
});

import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

// Written by `npm run make:licences`.
import licences from './licences.json';

type Credit = (typeof licences.sections)[number]['credits'][number];

const SKY_PHOTOS = [
  { title: 'Poly Haven', detail: 'CC0' },
  { title: 'ambientCG', detail: 'CC0' },
  { title: 'CCSN', detail: 'By J. Zhang et al. · CC0' },
  { title: 'Multi-class Weather Dataset', detail: 'By Gbeminiyi Ajayi · CC BY 4.0' },
];

/** Lets a line end after a slash. */
const breakable = (address: string) => address.replaceAll('/', '/\u200B');

interface LicencesPageProps {
  header: ReactNode;
}

export function LicencesPage({ header }: LicencesPageProps) {
  const [opened, setOpened] = useState<Credit | null>(null);
  const close = () => setOpened(null);
  return (
    <Screen
      header={header}
      sheet={
        opened && (
          <Sheet
            title={breakable(opened.name)}
            onClose={close}
            footer={<Button variant="secondary" title="Done" onPress={close} />}
          >
            <Text preset="secondary">{licences.texts[opened.textIndex]}</Text>
          </Sheet>
        )
      }
    >
      <Section
        title="Photo credits"
        footnote={breakable(
          'The sky model learnt from these. No photo is in the app. CC BY 4.0 is at creativecommons.org/licenses/by/4.0.',
        )}
      >
        <RowGroup>
          {SKY_PHOTOS.map((source) => (
            <Row key={source.title} {...source} />
          ))}
        </RowGroup>
      </Section>
      {licences.sections.map(({ title, credits }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {credits.map((credit) => (
              <Row
                key={credit.name}
                title={breakable(credit.name)}
                detail={credit.licence}
                onPress={() => setOpened(credit)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}

import type { ReactNode } from 'react';

import app from '../../../app.json';
import { Section } from '../../components/UI/Layout';
import { Page } from '../../components/UI/Page';
import { Text } from '../../components/UI/Text';
import { t } from '../../locales';

export function AboutScreen(): ReactNode {
  return (
    <Page title={t('about.title')}>
      <Section title={t('appName')} hint={t('about.version', { version: app.expo.version })}>
        <Text>{t('about.purpose')}</Text>
        <Text>
          {t('about.disclaimer')} {t('about.stimuli')}
        </Text>
      </Section>
      <Section title={t('about.dataTitle')}>
        <Text>{t('about.data')}</Text>
      </Section>
      <Section title={t('about.licensesTitle')}>
        {(['pictures', 'font', 'icons', 'voices'] as const).map((work) => (
          <Text key={work} tone="secondary">
            {t(`about.licenses.${work}`)}
          </Text>
        ))}
      </Section>
    </Page>
  );
}

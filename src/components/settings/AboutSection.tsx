import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import appConfig from '../../../app.json';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('settings.about')}>
      <ListGroup>
        <ListRow
          title={t('settings.version', { version: appConfig.expo.version })}
          description={t('settings.disclaimer')}
        />
      </ListGroup>
    </Section>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function SiteReportsSection({ siteId }: { siteId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Section title={t('reports.title')}>
      <ListGroup>
        <ListRow
          icon="file-document-outline"
          title={t('reports.list.siteAction')}
          onPress={() => navigation.navigate('Reports', { siteId })}
        />
        <ListRow
          icon="plus"
          title={t('reports.create')}
          titleColor="primary"
          hasChevron={false}
          onPress={() => navigation.navigate('ReportComposer', { draftId: siteId, siteId })}
        />
      </ListGroup>
    </Section>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { useRecordName } from '../../hooks/records/useRecordName';
import { ListRow } from '../ui/ListRow';
import { StatusLine } from '../ui/StatusLine';
import { SitePicker } from './SitePicker';

interface SiteRowProps {
  siteId: string | null;
  isRequired?: boolean;
  errorMessage?: string;
  /** Without it the row is read-only. */
  onChange?: (siteId: string | null) => void;
}

/** Shows the chosen site and opens a SitePicker. */
export function SiteRow({ siteId, isRequired = false, errorMessage, onChange }: SiteRowProps): ReactElement {
  const { t } = useTranslation();
  const name = useRecordName('site', siteId);
  const picker = useDisclosure();

  return (
    <>
      <ListRow
        title={t('sites.site')}
        value={siteId ? name : t(isRequired ? 'sites.choose' : 'work.none')}
        valuePosition="below"
        onPress={onChange && picker.open}
      >
        {errorMessage && <StatusLine icon="alert-circle" color="danger" text={errorMessage} />}
      </ListRow>
      {picker.isOpen && onChange && (
        <SitePicker
          siteId={siteId}
          clearLabel={isRequired ? undefined : t('sites.noSite')}
          canAddSite
          onChange={onChange}
          onClose={picker.close}
        />
      )}
    </>
  );
}

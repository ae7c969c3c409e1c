import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useDisclosure } from '../../hooks/forms/useDisclosure';
import { useRecordName } from '../../hooks/records/useRecordName';
import { Chip } from '../ui/Chip';
import { SitePicker } from './SitePicker';

interface SiteFilterChipProps {
  siteId: string | undefined;
  onChange: (siteId: string | undefined) => void;
}

/** Hidden for the signed-out account, which has no sites. */
export function SiteFilterChip({ siteId, onChange }: SiteFilterChipProps): ReactElement | null {
  const { t } = useTranslation();
  const { companyId } = useAccount();
  const name = useRecordName('site', siteId ?? null);
  const picker = useDisclosure();

  if (companyId === null) {
    return null;
  }
  return (
    <>
      <Chip
        icon="map-marker-outline"
        label={name ?? t('sites.anySite')}
        isSelected={siteId !== undefined}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <SitePicker
          siteId={siteId ?? null}
          clearLabel={t('sites.anySite')}
          onChange={(selectedId) => onChange(selectedId ?? undefined)}
          onClose={picker.close}
        />
      )}
    </>
  );
}

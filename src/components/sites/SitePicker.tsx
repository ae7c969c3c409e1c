import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '../../../common/theme';
import { Button } from '../ui/Button';
import { Column } from '../ui/Column';
import { ModalScreen } from '../ui/ModalScreen';
import { AddSiteButton } from './AddSiteButton';
import { SiteList } from './SiteList';

interface SitePickerProps {
  siteId: string | null;
  /** When given, a button with this label clears the selection. */
  clearLabel?: string;
  canAddSite?: boolean;
  /** Not called when the selected site is chosen again. */
  onChange: (siteId: string | null) => void;
  onClose: () => void;
}

/** It is hidden while the site form covers its screen, and lists the new site afterwards. */
export function SitePicker({
  siteId,
  clearLabel,
  canAddSite = false,
  onChange,
  onClose,
}: SitePickerProps): ReactElement | null {
  const { t } = useTranslation();
  const isScreenFocused = useIsFocused();

  function selectSite(selectedId: string | null): void {
    onClose();
    if (selectedId !== siteId) {
      onChange(selectedId);
    }
  }

  if (!isScreenFocused) {
    return null;
  }
  return (
    <ModalScreen title={t('sites.site')} onClose={onClose}>
      <SiteList selectedSiteId={siteId} onSelect={({ id }) => selectSite(id)} />
      <Column gap="sm" style={{ paddingBottom: SPACING.sm }}>
        {clearLabel && siteId && (
          <Button variant="secondary" label={clearLabel} onPress={() => selectSite(null)} />
        )}
        {canAddSite && <AddSiteButton />}
      </Column>
    </ModalScreen>
  );
}

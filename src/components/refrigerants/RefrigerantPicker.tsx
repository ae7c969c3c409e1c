import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SPACING } from '../../../common/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../hooks/app/useSettings';
import { searchRefrigerants } from '../../services/refrigerants/searchRefrigerants';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ModalScreen } from '../ui/ModalScreen';
import { SearchField } from '../ui/SearchField';
import { SelectableRow } from '../ui/SelectableRow';
import { SafetyClassBadge } from './SafetyClassBadge';

interface RefrigerantPickerProps {
  refrigerantId: string;
  onChange: (refrigerantId: string) => void;
  onClose: () => void;
}

export function RefrigerantPicker({
  refrigerantId,
  onChange,
  onClose,
}: RefrigerantPickerProps): ReactElement {
  const { t } = useTranslation();
  const { settingsStore } = useServices();
  const recentIds = useSettings((settings) => settings.recentRefrigerantIds);
  const [query, setQuery] = useState('');
  const refrigerants = searchRefrigerants(query, recentIds);

  function selectRefrigerant(id: string): void {
    settingsStore.addRecentRefrigerant(id);
    onChange(id);
    onClose();
  }

  return (
    <ModalScreen title={t('measure.refrigerantPicker.title')} onClose={onClose}>
      <SearchField label={t('measure.refrigerantPicker.search')} value={query} onChange={setQuery} />
      <ScrollView
        contentContainerStyle={{ paddingBottom: SPACING.lg }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      >
        {refrigerants.length === 0 ? (
          <EmptyState
            icon="magnify"
            title={t('measure.refrigerantPicker.noMatchTitle')}
            message={t('measure.refrigerantPicker.noMatchMessage')}
          />
        ) : (
          <ListGroup>
            {refrigerants.map(({ id }) => (
              <SelectableRow
                key={id}
                title={id}
                description={recentIds.includes(id) ? t('measure.refrigerantPicker.recent') : undefined}
                accessory={<SafetyClassBadge refrigerantId={id} />}
                isSelected={id === refrigerantId}
                onPress={() => selectRefrigerant(id)}
              />
            ))}
          </ListGroup>
        )}
      </ScrollView>
    </ModalScreen>
  );
}

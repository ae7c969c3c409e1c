import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coordinates } from '../../../common/api/geo';
import { AddressSuggestions } from '../sites/AddressSuggestions';
import { SearchField } from '../ui/SearchField';

/** Holds its own text, so that typing does not render the map again. */
export function MapSearchField({ onSelect }: { onSelect: (coordinates: Coordinates) => void }): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  function selectAddress(coordinates: Coordinates): void {
    setSearchText('');
    onSelect(coordinates);
  }

  return (
    <>
      <SearchField label={t('geo.addressSearch.label')} value={searchText} onChange={setSearchText} />
      <AddressSuggestions searchText={searchText} onSelect={selectAddress} />
    </>
  );
}

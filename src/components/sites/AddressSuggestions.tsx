import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { AddressResult } from '../../../common/api/geo';
import { useAddressSearch } from '../../hooks/sites/useAddressSearch';
import { Column } from '../ui/Column';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StatusLine } from '../ui/StatusLine';

interface AddressSuggestionsProps {
  searchText: string;
  onSelect: (result: AddressResult) => void;
}

export function AddressSuggestions({ searchText, onSelect }: AddressSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const search = useAddressSearch(searchText);

  function selectResult(result: AddressResult): void {
    Keyboard.dismiss();
    onSelect(result);
  }

  if (search.status === 'idle') {
    return null;
  }
  if (search.status !== 'found') {
    return <StatusLine icon="magnify" text={t(`geo.addressSearch.${search.status}`)} />;
  }
  return (
    <Column gap="xs">
      <ListGroup>
        {search.results.map((result) => (
          <ListRow
            key={result.label}
            icon="map-marker-outline"
            title={result.label}
            hasChevron={false}
            onPress={() => selectResult(result)}
          />
        ))}
      </ListGroup>
      <StatusLine text={search.attribution} />
    </Column>
  );
}

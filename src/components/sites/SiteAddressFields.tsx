import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AddressResult } from '../../../common/api/geo';
import { MAX_DESCRIPTION_LENGTH } from '../../../common/text';
import { usePositionLookup } from '../../hooks/device/usePositionLookup';
import { completeAddress } from '../../services/geo/addressText';
import { getCoordinates } from '../../services/geo/directions';
import { getValidPin, type SiteValues } from '../../services/sites/siteForm';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { AddressSuggestions } from './AddressSuggestions';
import { PositionFailureBanner } from './PositionFailureBanner';

/** Two lines, which hold most addresses. */
const ADDRESS_FIELD_HEIGHT = 72;

/** The address with its suggestions, and the site's pin. Any typed address saves, with or without a pin. */
export function SiteAddressFields({ control }: { control: Control<SiteValues> }): ReactElement {
  const { t } = useTranslation();
  const address = useController({ control, name: 'address' }).field;
  const pin = useController({ control, name: 'pin' }).field;
  const position = usePositionLookup(getCoordinates, (coordinates) =>
    pin.onChange({ ...coordinates, address: '' }),
  );
  const isLocated = getValidPin({ address: address.value, pin: pin.value }) !== null;

  function selectSuggestion(result: AddressResult): void {
    const completedAddress = completeAddress(address.value, result);
    address.onChange(completedAddress);
    pin.onChange({ lat: result.lat, lng: result.lng, address: completedAddress });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="address"
        label={t('sites.form.address')}
        placeholder={t('sites.form.addressPlaceholder')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        style={{ minHeight: ADDRESS_FIELD_HEIGHT }}
      />
      <AddressSuggestions searchText={isLocated ? '' : address.value} onSelect={selectSuggestion} />
      <ListGroup>
        {isLocated ? (
          <ListRow
            icon="map-marker-check"
            titleColor="success"
            title={t('sites.pin.located')}
            accessory={
              <Button variant="text" label={t('sites.pin.remove')} onPress={() => pin.onChange(null)} />
            }
          />
        ) : (
          <ListRow
            icon="map-marker-question-outline"
            title={t('sites.pin.notLocated')}
            description={t('sites.pin.notLocatedHint')}
          />
        )}
      </ListGroup>
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t('geo.position.action')}
        isBusy={position.isPending}
        onPress={position.lookUpPosition}
      />
      <PositionFailureBanner failure={position.failure} />
    </>
  );
}

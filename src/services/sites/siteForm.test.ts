import { buildSite } from '../../../tests/support/buildCompanyRecords';
import { createSiteContent, createSiteValues } from './siteForm';

const values = createSiteValues(buildSite({ address: '41 Dock Road, Portland', lat: 43.6, lng: -70.2 }));

it.each(['Dock Road 41, Portland', '41 Dock Road, Suite 4, Portland', '41 dock road'])(
  'keeps the pin for the reworded address %s',
  (address) => {
    expect(createSiteContent({ ...values, address })).toMatchObject({ lat: 43.6, lng: -70.2 });
  },
);

it.each(['410 Dock Road, Portland', '41 Dock Road, Boston'])(
  'drops the pin for the different address %s',
  (address) => {
    expect(createSiteContent({ ...values, address })).toMatchObject({ lat: null, lng: null });
  },
);

it("keeps a pin from the phone's position for any address", () => {
  const pin = { lat: 0, lng: 0, address: '' };

  expect(createSiteContent({ ...values, pin })).toMatchObject({ lat: 0, lng: 0 });
});

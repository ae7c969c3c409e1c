import { parseShareLink } from '../../common/sharing/links';
import { createSetup, FIRST_COIL_INDEX } from '../../src/services/measurement/measurementDraft';
import { startSignedInPhone } from './startPhone';

export function startDefaultDraft({ services }) {
  services.measurementStore.startDraft(createSetup(services.settingsStore.state.getState().rememberedSetup));
}

export function setSuctionPressure({ services }, pressureKPa) {
  services.measurementStore.setManualValue(
    { coilIndex: FIRST_COIL_INDEX, slot: 'suction_pressure' },
    pressureKPa,
  );
}

export function getSharingState({ services }) {
  return services.sharePublisher.state.getState();
}

/** A signed-in phone without React that shares an R-410A draft with a suction pressure of 800 kPa (116 psig). */
export async function startSharingPhone(api) {
  const phone = await startSignedInPhone(api);
  startDefaultDraft(phone);
  setSuctionPressure(phone, 800);
  await phone.services.sharePublisher.startSharing();
  const { activeShare } = getSharingState(phone);
  return Object.assign(phone, { share: { ...activeShare, token: parseShareLink(activeShare.link) } });
}

/** The suction pressure that a viewer of `share` receives, in kPa, or 'ended'. */
export async function fetchSharedPressure({ link }) {
  const response = await fetch(`${link}/frame`);
  const { frame } = await response.json();
  return response.status === 404 ? 'ended' : frame.coils[0].slots[0].sample?.valueSI;
}

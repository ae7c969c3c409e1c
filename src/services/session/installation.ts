import { z } from 'zod';
import { currentMemberSchema, type CurrentMember } from '../../../common/api/auth';
import type { TokenStore } from '../auth/tokenStore';
import type { DeviceAdapters } from '../device/deviceAdapters';
import { createStoredValue } from '../storage/storedValue';

/** What the user is told after a company's data was erased from the phone. */
const erasureNoticeSchema = z.object({
  accountId: z.string(),
  companyName: z.string(),
  /** The user's never-synced reading sets, which moved to the signed-out History. */
  keptSetCount: z.int(),
  /** The other changes that had not synced. */
  discardedChangeCount: z.int(),
});
export type ErasureNotice = z.infer<typeof erasureNoticeSchema>;

const installationStateSchema = z.object({
  installationId: z.string(),
  /** The members whose company data is on this phone, signed in or not. A user has one company. */
  members: z.array(currentMemberSchema),
  signedInUserId: z.string().nullable(),
  erasureNotice: erasureNoticeSchema.nullable(),
});
type InstallationState = z.infer<typeof installationStateSchema>;

/** The stored account state of this installation of the app. It holds no secret. */
export interface Installation {
  getState: () => InstallationState;
  update: (changes: Partial<InstallationState>) => Promise<void>;
  saveMember: (member: CurrentMember) => Promise<void>;
  removeMember: (member: CurrentMember) => Promise<void>;
}

export async function loadInstallation(
  { keyValueStorage, createId }: Pick<DeviceAdapters, 'keyValueStorage' | 'createId'>,
  tokenStore: TokenStore,
): Promise<Installation> {
  const storedState = createStoredValue(keyValueStorage, 'installation', installationStateSchema);
  const loadedState = await storedState.read();
  let state = loadedState ?? {
    installationId: createId(),
    members: [],
    signedInUserId: null,
    erasureNotice: null,
  };

  function update(changes: Partial<InstallationState>): Promise<void> {
    state = { ...state, ...changes };
    return storedState.write(state);
  }

  function listOtherMembers({ userId }: CurrentMember): CurrentMember[] {
    return state.members.filter((member) => member.userId !== userId);
  }

  if (!loadedState) {
    // The iOS keychain keeps its values when the app is deleted. A keychain error must not stop the launch.
    await tokenStore.clear().catch(console.warn);
  }
  return {
    getState: () => state,
    update,
    saveMember: (member) => update({ members: [...listOtherMembers(member), member] }),
    removeMember: (member) => update({ members: listOtherMembers(member) }),
  };
}

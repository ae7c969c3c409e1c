import { createTemporaryDirectory } from '../../../tests/support/cleanup';
import { testMediaStoreContract } from '../../../tests/support/server/mediaStoreContract';
import { createMediaStore } from './createMediaStore';

let directory: string;

beforeEach(() => {
  directory = createTemporaryDirectory();
});

testMediaStoreContract(() => createMediaStore({ MEDIA_DIRECTORY: directory }));

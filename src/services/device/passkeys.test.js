import { Passkey } from 'react-native-passkey';
import { passkeys } from './passkeys';

jest.mock('react-native-passkey', () => ({ Passkey: { get: jest.fn() } }));

test('getCredential resolves with null when the user cancels', async () => {
  Passkey.get.mockRejectedValue({ error: 'UserCancelled' });
  expect(await passkeys.getCredential({})).toBeNull();
});

test('getCredential rejects on any other failure', async () => {
  Passkey.get.mockRejectedValue({ error: 'NoCredentials' });
  await expect(passkeys.getCredential({})).rejects.toEqual({ error: 'NoCredentials' });
});

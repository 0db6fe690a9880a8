import { computeSha256 } from './computeSha256';

// The preset's own mock returns 32 zero bytes.
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm: string, bytes: Uint8Array) =>
    jest.requireActual('node:crypto').webcrypto.subtle.digest(algorithm, bytes),
}));

test('the standard test vector hashes to lowercase hexadecimal with leading zeros', async () => {
  expect(await computeSha256(new Uint8Array([0x61, 0x62, 0x63]))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

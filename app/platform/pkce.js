import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

/** The secrets of one sign-in. Only the challenge and the state leave the device before the code comes back. */
export async function createAttempt() {
  const verifier = randomUUID() + randomUUID();
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, { encoding: CryptoEncoding.BASE64 });
  return { verifier, state: randomUUID(), challenge: digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '') };
}

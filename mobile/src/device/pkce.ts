import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { newId } from './ids';

/** A secret that stays on the phone, and its S256 challenge (RFC 7636). */
export async function newPkcePair() {
  const verifier = `${newId()}${newId()}`;
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return { verifier, challenge: digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '') };
}

import Constants from 'expo-constants';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createAttempt } from './pkce';

export const consent = {
  hasAnswer: () => false,

  async ask(addressFor) {
    const { verifier, state, challenge } = await createAttempt();
    const returnTo = `${Constants.expoConfig.scheme}://connected`;
    const result = await openAuthSessionAsync(addressFor({ challenge, state, returnTo }), returnTo);
    return result.type === 'success' ? { verifier, state, answer: new URL(result.url).searchParams } : null;
  },
};

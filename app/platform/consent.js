// A browser leaves the app for the sign-in page. public/connected.html keeps the answer and starts the app again.
import { createAttempt } from './pkce';

const ATTEMPT = 'layertally-sign-in';
const ANSWER = 'layertally-sign-in-answer';

function take(key) {
  const text = sessionStorage.getItem(key);
  sessionStorage.removeItem(key);
  return text;
}

export const consent = {
  hasAnswer: () => sessionStorage.getItem(ANSWER) !== null,

  async ask(addressFor) {
    if (consent.hasAnswer()) return { ...JSON.parse(take(ATTEMPT)), answer: new URLSearchParams(take(ANSWER)) };

    const { verifier, state, challenge } = await createAttempt();
    sessionStorage.setItem(ATTEMPT, JSON.stringify({ verifier, state }));
    location.assign(addressFor({ challenge, state, returnTo: `${location.origin}/connected.html` }));
    // This page shows again only if the seller comes back without answering.
    return new Promise((resolve) => window.addEventListener('pageshow', () => resolve(null), { once: true }));
  },
};

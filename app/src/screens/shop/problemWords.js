const SIGN_IN = {
  not_configured: 'This build of Layertally has no relay address, so it cannot reach Etsy. Everything else works.',
  denied: 'Access was not allowed on Etsy’s page. Layertally only asks to read your orders and fees.',
  forged: 'The answer did not match the sign-in that this device started, so it was ignored. Try again.',
  no_shop: 'That Etsy account has no shop. Sign in with the account that owns yours.',
  offline: 'There is no connection. Try again when you are online.',
  busy: 'Etsy is busy. Try again in a few minutes.',
};

const SYNC = {
  offline: 'No connection. Your sales are saved, and the sync runs again when you next open the app.',
  busy: 'Etsy is busy right now. Nothing in your books was changed.',
  malformed: 'Etsy’s answer could not be read. Nothing in your books was changed.',
};

/** What went wrong with a sign-in or a sync, and what to do: { title, text }. */
export function problemWords({ reason, isSignIn, retryAt }, format) {
  if (isSignIn)
    return {
      title: 'Your shop was not connected',
      text: SIGN_IN[reason] ?? 'Etsy did not accept the sign-in. Try again.',
    };
  if (retryAt) return { title: 'Will retry', text: `Etsy asked us to wait. Next try: ${format.moment(retryAt)}.` };
  return {
    title: 'Will retry',
    text: SYNC[reason] ?? 'The sync service turned the request down. Nothing in your books was changed.',
  };
}

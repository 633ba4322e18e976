// A page cannot wake at 8 AM, so in a browser alerts appear in the app.
export const notifier = null;

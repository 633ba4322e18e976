// These open the stand-in and nothing else.
export const TEST_LOGIN = { email: 'seller@example.com', password: 'sample-shop' };

export const TEST_KEY = { keystring: 'stand-in-keystring', sharedSecret: 'stand-in-shared-secret' };

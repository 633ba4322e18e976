import { createHash, randomBytes } from 'node:crypto';

import { Refusal } from './Refusal';

const MINUTE = 60_000;
const CODE_LIFE = 5 * MINUTE;
const ACCESS_LIFE = 60 * MINUTE;
const REFRESH_LIFE = 90 * 24 * 60 * MINUTE;

const secret = () => randomBytes(48).toString('base64url');
const challengeOf = (verifier) => createHash('sha256').update(verifier).digest('base64url');
const invalidGrant = (description) => new Refusal(400, 'invalid_grant', { description });

/** The codes and tokens that are out. A grant is `{ account, scopes }`. */
export function createGrants(now) {
  const codes = new Map();
  const accessTokens = new Map();
  const refreshTokens = new Map();

  function takeOnce(issued, key) {
    const record = issued.get(key);
    issued.delete(key);
    return record && now() < record.expiresAt ? record : null;
  }

  function issueTokens(grant) {
    const [accessToken, refreshToken] = [secret(), secret()].map((text) => `${grant.account.shop.user_id}.${text}`);
    accessTokens.set(accessToken, { grant, expiresAt: now() + ACCESS_LIFE });
    refreshTokens.set(refreshToken, { grant, expiresAt: now() + REFRESH_LIFE });
    return { accessToken, refreshToken };
  }

  return {
    issueTokens,

    issueCode(grant, challenge) {
      const code = secret();
      codes.set(code, { grant, challenge, expiresAt: now() + CODE_LIFE });
      return code;
    },

    redeemCode(code, verifier) {
      const record = takeOnce(codes, code);
      if (!record) throw invalidGrant('code is invalid');
      const isProven = /^[\w.~-]{43,128}$/.test(verifier) && challengeOf(verifier) === record.challenge;
      if (!isProven) throw invalidGrant('code_verifier is invalid');
      return issueTokens(record.grant);
    },

    refresh(refreshToken) {
      const record = takeOnce(refreshTokens, refreshToken);
      if (!record) throw invalidGrant('refresh_token is revoked');
      return issueTokens(record.grant);
    },

    grantOf(accessToken) {
      const record = accessTokens.get(accessToken);
      if (!record) throw new Refusal(401, 'invalid_token', { description: 'access token is invalid' });
      if (record.isRevoked) throw new Refusal(403, 'access token has been revoked');
      if (now() >= record.expiresAt)
        throw new Refusal(401, 'invalid_token', { description: 'access token is expired' });
      return record.grant;
    },

    expireAccessTokens() {
      for (const record of accessTokens.values()) record.expiresAt = 0;
    },

    revokeTokens() {
      for (const record of accessTokens.values()) record.isRevoked = true;
      refreshTokens.clear();
    },
  };
}

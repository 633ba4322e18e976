/** Reads the environment. Each of `problems` names a setting that is missing or unusable, and never gives its value. */
function readSettings(env) {
  const problems = [];

  const optional = (name) => env[name]?.trim() ?? '';
  const required = (name) => {
    if (!optional(name)) problems.push(`${name} is not set.`);
    return optional(name);
  };
  const checkAddress = (name, value) => {
    if (value && !URL.canParse(value)) problems.push(`${name} must hold a full address, with its scheme.`);
    return value;
  };
  const address = (name) => checkAddress(name, required(name)).replace(/\/$/, '');
  const addresses = (name, read) =>
    read(name)
      .split(',')
      .map((value) => checkAddress(name, value.trim()))
      .filter(Boolean);
  const wholeNumber = (name, fallback) => {
    if (!/^\d*$/.test(optional(name))) problems.push(`${name} must be a whole number.`);
    return Number(optional(name) || fallback);
  };

  const settings = {
    etsy: {
      keystring: required('ETSY_KEYSTRING'),
      sharedSecret: required('ETSY_SHARED_SECRET'),
      apiUrl: address('ETSY_API_URL'),
      consentUrl: address('ETSY_CONSENT_URL'),
      tokenUrl: address('ETSY_TOKEN_URL'),
      callbackUrl: `${address('RELAY_URL')}/oauth/callback`,
    },
    returnUrls: addresses('APP_RETURN_URLS', required),
    allowedOrigins: addresses('ALLOWED_ORIGINS', optional),
    proxyHops: wholeNumber('PROXY_HOPS', 0),
    port: wholeNumber('PORT', 3001),
    limits: {
      pagesPerTokenHour: wholeNumber('PAGES_PER_TOKEN_HOUR', 2000),
      pagesPerAddressMinute: wholeNumber('PAGES_PER_ADDRESS_MINUTE', 6000),
      signInStepsPerAddressMinute: wholeNumber('SIGN_IN_STEPS_PER_ADDRESS_MINUTE', 1200),
    },
  };
  return { settings, problems };
}

module.exports = { readSettings };

const { matchedData, validationResult } = require('express-validator');

const { RelayError } = require('../utils/RelayError');

function acceptInput(req, res, next) {
  const fields = Object.keys(validationResult(req).mapped());
  if (fields.length > 0) throw new RelayError('bad_request', { detail: `Check: ${fields.join(', ')}.` });
  res.locals.input = matchedData(req);
  next();
}

/** Refuses a request that breaks a rule, and leaves the fields that the rules name in `res.locals.input`. */
const validate = (...rules) => [...rules, acceptInput];

/** The rule for an opaque value, such as a code or a token: one string of printable ASCII. */
const opaque = (field, max) =>
  field
    .isString()
    .bail()
    .isLength({ max })
    .matches(/^[!-~]+$/);

module.exports = { opaque, validate };

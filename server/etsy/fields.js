// Readers for the fields of Etsy's replies. One that cannot be read fails the whole page.
const { decode } = require('html-entities');

const { RelayError } = require('../utils/RelayError');

function ensure(isSound, name) {
  if (!isSound) throw new RelayError('etsy_malformed', { detail: `Check: ${name}.` });
}

const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

const reader = (isSound) => (record, name) => {
  ensure(isSound(record[name]), name);
  return record[name];
};

const integer = reader(Number.isSafeInteger);
const flag = reader((value) => typeof value === 'boolean');
const word = reader((value) => typeof value === 'string' && value !== '');
const records = reader((value) => Array.isArray(value) && value.every(isRecord));
const optionalRecords = (record, name) => (record[name] ? records(record, name) : []);

/** Ids arrive as numbers or strings, and "none" as 0, null or nothing. */
const optionalId = (record, name) => (/^[1-9]\d*$/.test(record[name]) ? String(record[name]) : undefined);

function id(record, name) {
  const value = optionalId(record, name);
  ensure(value, name);
  return value;
}

function hundredths(record, name) {
  const { amount, divisor } = record[name] ?? {};
  ensure(Number.isSafeInteger(amount) && Number.isSafeInteger(divisor) && divisor > 0, name);
  return Math.round((amount * 100) / divisor);
}

const optionalMoment = (record, name) => (record[name] ? integer(record, name) * 1000 : null);

const text = (record, name) => decode(String(record[name] ?? ''));

module.exports = {
  ensure,
  flag,
  hundredths,
  id,
  integer,
  isRecord,
  optionalId,
  optionalMoment,
  optionalRecords,
  records,
  text,
  word,
};

const morgan = require('morgan');

// Queries hold codes and cursors, and an unknown path can hold anything, so neither is logged.
morgan.token('known-path', (req) => (req.route ? req.originalUrl.split('?')[0] : '-'));

const requestLog = (log) =>
  morgan(':method :known-path :status :response-time[0] ms', { stream: { write: (line) => log(line.trimEnd()) } });

module.exports = { requestLog };

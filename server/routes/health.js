const express = require('express');

function healthRoutes() {
  return express.Router().get('/', (_req, res) => res.json({ success: true, data: { status: 'ok' } }));
}

module.exports = { healthRoutes };

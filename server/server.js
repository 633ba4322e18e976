const { readSettings } = require('./config/settings');
const { createRelay } = require('./createRelay');

const { settings, problems } = readSettings(process.env);

if (problems.length > 0) {
  console.error(['The relay cannot start. See .env.example.', ...problems].join('\n  '));
  process.exit(1);
}

createRelay({ settings, log: console.log }).listen(settings.port, (error) => {
  if (error) throw error;
  console.log(`Layertally relay listening on port ${settings.port}`);
});

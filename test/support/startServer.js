const { startTestServer } = require('../../scripts/dev-server');

module.exports = async function startServer() {
  globalThis.stopTestServer = await startTestServer(['--no-seed']);
};

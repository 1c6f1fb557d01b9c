const { startTestServer } = require('./testServer');

module.exports = async function startSharedServer() {
  globalThis.testServer = await startTestServer();
  process.env.TEST_API_URL = globalThis.testServer.url;
};

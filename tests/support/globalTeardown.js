module.exports = async function stopSharedServer() {
  await globalThis.testServer.stopServer();
};

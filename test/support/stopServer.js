module.exports = async function stopServer() {
  await globalThis.stopTestServer();
};

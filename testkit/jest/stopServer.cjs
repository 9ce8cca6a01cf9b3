module.exports = function stopServer() {
  if (globalThis.testServer.connected) globalThis.testServer.disconnect();
};

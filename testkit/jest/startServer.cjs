const { fork } = require('node:child_process');

module.exports = async function startServer() {
  const server = fork(require.resolve('./server.js'));
  globalThis.testServer = server;
  const { apiUrl, controlsUrl } = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', (code) => reject(new Error(`The test server ended with code ${code}.`)));
  });
  Object.assign(process.env, { TEST_API_URL: apiUrl, TEST_CONTROLS_URL: controlsUrl });
};

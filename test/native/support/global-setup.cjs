const { fork } = require('node:child_process');
const { once } = require('node:events');

// Jest cannot load the server's ES modules, so the server runs in its own process.
module.exports = async function startViewServer() {
    // A zone west of UTC exposes a date that is parsed as UTC but shown in the phone's zone.
    process.env.TZ = 'America/Los_Angeles';
    const child = fork(require.resolve('./view-server.js'));
    const exit = once(child, 'exit');
    process.env.NATIVE_VIEWS_FILE = await new Promise((resolve, reject) => {
        child.once('message', resolve);
        exit.then(([code]) => reject(new Error(`view-server.js exited with code ${code}`)));
    });
    globalThis.stopViewServer = () => {
        child.disconnect();
        return exit;
    };
};

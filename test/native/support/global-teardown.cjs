module.exports = () => globalThis.stopViewServer();

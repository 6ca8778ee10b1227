import pino from 'pino';

// Driver errors quote SQL values and mail addresses in `message`, so only the type, the code and
// the stack frames are logged.
function serializeError(error) {
    const messageLineCount = String(error.message).split('\n').length;
    const frames = String(error.stack).split('\n').slice(messageLineCount);
    return {
        type: error.name,
        code: error.code,
        constraint: error.constraint,
        frames: frames.map((frame) => frame.trim()),
    };
}

export function createLogger({ destination, ...pinoOptions } = {}) {
    return pino({ ...pinoOptions, serializers: { error: serializeError } }, destination);
}

import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

// Without limits, V8 lets a thread's garbage grow by hundreds of megabytes before collecting it.
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 160, maxYoungGenerationSizeMb: 16 };

/**
 * Renders payslips on another thread, so that a whole run does not slow other requests. `source` is
 * that of renderPayslip. Await each `renderLine` before the next.
 */
export function startPayslipRenderer(source) {
    const worker = new Worker(new URL('payslip-worker.js', import.meta.url), {
        workerData: source,
        resourceLimits: RESOURCE_LIMITS,
    });
    // A failure between two calls is thrown by the next one.
    const failures = new AbortController();
    worker.on('error', (error) => failures.abort(error));
    return {
        async renderLine(line) {
            worker.postMessage(line);
            const [bytes] = await once(worker, 'message', { signal: failures.signal });
            return Buffer.from(bytes);
        },
        stop: () => worker.terminate(),
    };
}

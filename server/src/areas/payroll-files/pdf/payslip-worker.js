// The entry point of the thread that startPayslipRenderer starts.
import { parentPort, workerData } from 'node:worker_threads';
import { renderPayslip } from './payslip.js';

parentPort.on('message', async (line) => {
    parentPort.postMessage(await renderPayslip(workerData, line));
});

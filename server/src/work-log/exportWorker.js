import { parentPort, workerData } from 'node:worker_threads';
import { buildExport } from './buildExport.js';

const workLogExport = await buildExport(workerData);
parentPort.postMessage(workLogExport, workLogExport.file ? [workLogExport.file.bytes.buffer] : []);

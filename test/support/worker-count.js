import { availableParallelism } from 'node:os';

// Each worker runs a server, and more of them would exceed PostgreSQL's default max_connections.
const MAX_WORKER_COUNT = 4;

export const WORKER_COUNT = Math.min(availableParallelism(), MAX_WORKER_COUNT);

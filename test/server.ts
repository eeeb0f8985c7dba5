import { TestServer } from './TestServer';

const workerIndex = Number(process.env.JEST_WORKER_ID) - 1;

/** The server of this Jest worker. Its database is empty at the start of each test. */
export const server = new TestServer(String(process.env.TEST_SERVER_URLS?.split(',')[workerIndex]));

import { startServer } from './start.js';

try {
  const server = await startServer(process.env);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.close);
} catch (error) {
  console.error(`The server could not start. ${error.message}`);
  process.exitCode = 1;
}

import { startServer } from './start.js';

try {
  const server = await startServer(process.env);
  // Not once: under npm, Ctrl-C arrives twice, and the second would cut the stop short.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, server.close);
} catch (error) {
  console.error(`The server could not start. ${error.message}`);
  process.exitCode = 1;
}

// Starts the backend, Metro and the browser preview. Ctrl-C stops all three; if one of them
// exits, for example the backend without MySQL, the others keep running.
import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';

const { PORT = '8787', EXPO_PUBLIC_API_URL } = process.env;
const lanAddress =
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';

console.log(`
  Browser preview  http://localhost:5173
  Metro (phone)    http://${lanAddress}:8081
  Backend          http://localhost:${PORT}
`);

const { result } = concurrently(
  [
    { name: 'backend', command: 'npm run --silent dev --prefix backend' },
    {
      name: 'metro',
      command: 'npm run --silent start -w mobile -- --port 8081',
      env: {
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${PORT}`,
      },
    },
    {
      name: 'preview',
      command: 'npm run --silent preview -w mobile',
      env: { EXPO_PUBLIC_API_URL: EXPO_PUBLIC_API_URL ?? `http://localhost:${PORT}` },
    },
  ],
  { prefixColors: ['auto'], padPrefix: true },
);

// Each failed command has already printed its own error.
result.catch(() => {
  process.exitCode = 1;
});

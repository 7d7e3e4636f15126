// Starts the API, the stand-in expense service, Metro for the phone and the browser preview.
import { concurrently } from 'concurrently';

const lanAddress = process.env.DEV_BIND_ADDRESS;
const apiPort = process.env.API_PORT || '8000';
const previewPort = process.env.PREVIEW_PORT || '8082';
const host = lanAddress || 'localhost';
const appEnvironment = { EXPO_PUBLIC_API_URL: `http://${host}:${apiPort}` };

const { result } = concurrently(
  [
    { name: 'server', command: 'poetry -C server run python -m dev' },
    {
      name: 'phone',
      command: `expo start --dev-client --host ${lanAddress ? 'lan' : 'localhost'}`,
      env: { ...appEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
    {
      name: 'preview',
      command: `npm run dev:preview -- --port ${previewPort}`,
      env: appEnvironment,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

result.catch(() => {
  process.exitCode = 1;
});

// Starts the API, the stand-in expense service, Metro for the phone and the browser preview.
import { concurrently } from 'concurrently';

const { DEV_BIND_ADDRESS, API_PORT = '8000' } = process.env;
const host = DEV_BIND_ADDRESS ?? 'localhost';
const appEnvironment = { EXPO_PUBLIC_API_URL: `http://${host}:${API_PORT}` };

const { result } = concurrently(
  [
    { name: 'server', command: 'poetry -C server run python -m dev' },
    {
      name: 'phone',
      command: `expo start --dev-client --host ${DEV_BIND_ADDRESS ? 'lan' : 'localhost'}`,
      env: { ...appEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
    { name: 'preview', command: 'npm run dev:preview -- --port 8082', env: appEnvironment },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

result.catch(() => {
  process.exitCode = 1;
});

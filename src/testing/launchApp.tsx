import { render } from '@testing-library/react-native';

import { App } from '@/App';
import { saveSession } from '@/features/auth/data/sessionStorage';
import type { Session } from '@/features/auth/domain/session';
import { openDatabase } from '@/infrastructure/database/openDatabase';

import { createTestServices } from './testServices';

/** Starts the whole app, as a fresh install or with the session of an earlier launch. */
export async function launchApp(storedSession?: Session) {
  const services = createTestServices();
  if (storedSession) {
    await saveSession(
      { database: await openDatabase(), tokenStore: services.tokenStore },
      storedSession,
    );
  }
  render(<App services={services} />);
}

import type { ReactNode } from 'react';

import { App } from '@/App';

import { createBrowserServices } from './services/createBrowserServices';

const services = createBrowserServices();

export function PreviewApp(): ReactNode {
  return <App services={services} />;
}

import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function DetailScreen(): ReactNode {
  return <Screen />;
}

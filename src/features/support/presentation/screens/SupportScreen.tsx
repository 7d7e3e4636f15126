import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function SupportScreen(): ReactNode {
  return <Screen />;
}

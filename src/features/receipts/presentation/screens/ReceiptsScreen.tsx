import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function ReceiptsScreen(): ReactNode {
  return <Screen />;
}

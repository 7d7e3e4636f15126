import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function FeedbackScreen(): ReactNode {
  return <Screen />;
}

import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ThemeProvider } from '@/infrastructure/theme/ThemeProvider';
import type { RootScreenProps } from '@/navigation/routes';

import { NewPhotoCrop } from '../components/NewPhotoCrop';
import { StoredPhotoCrop } from '../components/StoredPhotoCrop';

export function CropScreen({ route: { params } }: RootScreenProps<'Crop'>): ReactNode {
  return (
    <ThemeProvider scheme="dark">
      <Screen>
        {'receiptId' in params ? <StoredPhotoCrop {...params} /> : <NewPhotoCrop {...params} />}
      </Screen>
    </ThemeProvider>
  );
}

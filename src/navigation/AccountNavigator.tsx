import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CropScreen } from '@/features/crop/presentation/screens/CropScreen';
import { GuidelinesScreen } from '@/features/guidelines/presentation/screens/GuidelinesScreen';
import { ReadScreen } from '@/features/read/presentation/screens/ReadScreen';
import { DetailScreen } from '@/features/receipts/presentation/screens/DetailScreen';
import { LicensesScreen } from '@/features/settings/presentation/screens/LicensesScreen';
import { FeedbackScreen } from '@/features/support/presentation/screens/FeedbackScreen';
import { SupportScreen } from '@/features/support/presentation/screens/SupportScreen';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** A drag on the image near the screen edge must not trigger swipe-back. */
const NO_SWIPE_BACK = { gestureEnabled: false };
/** From iOS 26 a swipe anywhere goes back by default, also one that scrolls a zoomed image. */
const EDGE_SWIPE_BACK = { fullScreenGestureEnabled: false };

export function AccountNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Guidelines" component={GuidelinesScreen} />
      <Stack.Screen name="Crop" component={CropScreen} options={NO_SWIPE_BACK} />
      <Stack.Screen name="Read" component={ReadScreen} options={NO_SWIPE_BACK} />
      <Stack.Screen name="Detail" component={DetailScreen} options={EDGE_SWIPE_BACK} />
      <Stack.Screen name="Support" component={SupportScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}

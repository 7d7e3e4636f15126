import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CropParams } from '@/features/crop/presentation/cropParams';

export type TabParamList = {
  Receipts: undefined;
  Capture: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Guidelines: undefined;
  Crop: CropParams;
  Read: { receiptId: string };
  Detail: { receiptId: string };
  Support: undefined;
  Feedback: undefined;
  Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

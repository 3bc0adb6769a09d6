import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Groups: undefined;
  Activity: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  /** `sentAtMs` is the server time at which the code was sent, if that was before this request. */
  SignInCode: { email: string; sentAtMs?: number };
  DisplayName: undefined;
  PermissionIntro: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CreateGroup: undefined;
  JoinGroup: { inviteCode?: string } | undefined;
  Invite: { groupId: string; isNewGroup?: boolean };
  Group: { groupId: string };
  GroupSettings: { groupId: string };
  Member: { groupId: string; userId: string };

  LocationCheckPrompt: undefined;
  MissedCheck: undefined;

  ActiveSos: undefined;
  SosAlert: { sosId: string };
  TestAlert: undefined;
  Pin: undefined;
  PinReset: { sentAtMs: number };

  Profile: undefined;
  LocationSettings: undefined;
  NotificationSettings: undefined;
  LeaveGroup: undefined;
  Phones: undefined;
  DeleteAccount: undefined;
  HowSharingWorks: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}

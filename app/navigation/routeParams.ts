import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Projects: undefined;
  Account: undefined;
};

export type MainStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Import: undefined;
  /** Asks for the media files of drafts that came from an edit package. */
  ClipMedia: { projectIds: string[] };
  /** `language` overrides that of the projects. */
  Checkout: { projectIds: string[]; language?: string; replacesTranscript?: boolean };
  TranscribeAgain: { projectId: string };
  Project: { projectId: string; language?: string; frame?: number; showsAnnotations?: boolean };
  /** With `segmentId`, the history of that paragraph; otherwise that of the whole project. */
  History: { projectId: string; segmentId?: string };
  SubtitleEditor: { projectId: string; language: string; frame?: number };
  Translate: { projectId: string };
  Glossary: { projectId: string };
  Share: { projectId: string };
  JoinProject: { code?: string } | undefined;
  Export: { projectId: string; language: string };
  Plans: undefined;
  AccountSettings: undefined;
};

export type MainScreenProps<Name extends keyof MainStackParams> = NativeStackScreenProps<
  MainStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends MainStackParams {}
  }
}

import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ParseKeys} from 'i18next';
import {type ComponentType, createContext, useContext} from 'react';

import type {Entity, Permission, Schemas} from '../api/types';
import type {QueuedWrite} from '../cache/queuedWrite';
import type {ReferenceSource} from '../cache/ReferenceStore';
import type {IconName} from '../components/Icon';

/** The params of every screen. Each module.ts adds its own by declaration merging. */
export interface ScreenParams {
  Tabs: undefined;
}

type ScreenName = keyof ScreenParams;
export type ParamList = {[Name in ScreenName]: ScreenParams[Name]};
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ParamList, Name>;

/** The screens that can be opened with exactly Params. */
type ScreenAccepting<Params> = {
  [Name in ScreenName]: Params extends ScreenParams[Name] ? Name : never;
}[ScreenName];

/** A Home tile or a row of Settings. */
export interface MenuEntry {
  screen: ScreenAccepting<undefined>;
  icon: IconName;
  titleKey: ParseKeys;
  /** The tab's label, when the title is too long for one. */
  tabTitleKey?: ParseKeys;
  isVisible(membership: Schemas['Membership']): boolean;
  useBadgeCount?(): number | undefined;
}

export interface RecordReference {
  entity: Entity;
  id: string;
}

/** What a feature contributes to the app's shell. */
export interface AppModule {
  screens: {[Name in ScreenName]?: ComponentType<ScreenProps<Name>>};
  tiles?: MenuEntry[];
  settingsEntries?: MenuEntry[];
  /** Shown on Home above the tiles. */
  HomeCard?: ComponentType;
  /** The screen on which a new organization takes each of its first steps. */
  firstStepScreens?: {[Step in Schemas['FirstStep']]?: ScreenAccepting<undefined>};
  /** An IconButton in Home's top bar. */
  HomeAction?: ComponentType;
  /** An IconButton in the top bar of every record's screen. */
  RecordAction?: ComponentType<RecordReference>;
  /** Mounted, with no interface of its own, while a user is signed in. */
  BackgroundTask?: ComponentType;
  /** The screen that shows a record of each entity, and who may open it: everyone when omitted. */
  recordScreens?: {
    [E in Entity]?: {screen: ScreenAccepting<{id: string}>; permissions?: Permission[]};
  };
  /** The form that corrects a rejected write of each kind. */
  rejectedWriteScreens?: {
    [Kind in QueuedWrite['kind']]?: ScreenAccepting<{rejectedWriteId: string}>;
  };
  referenceSources?: ReferenceSource[];
}

/** Screens read the registry from context, because the registry imports every screen. */
export const ModulesContext = createContext<AppModule[]>([]);

export function useModules(): AppModule[] {
  return useContext(ModulesContext);
}

export function useAppNavigation(): NativeStackNavigationProp<ParamList> {
  return useNavigation<NativeStackNavigationProp<ParamList>>();
}

import type { DealCounts } from '@moftah/api-client';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LeadFilter } from '@/lib/leads';

import type { AccessParamList } from './routes/access';
import type { DealParamList } from './routes/deals';
import type { InventoryParamList, InventoryTabParams } from './routes/inventory';
import type { HomeParamList } from './routes/home';
import type { LeadParamList } from './routes/leads';
import type { NetworkParamList } from './routes/network';
import type { ProfileParamList } from './routes/profile';
import type { QuoteParamList } from './routes/quotes';
import type { VisitParamList } from './routes/visits';

export type TabParamList = {
  Home: undefined;
  Inventory: InventoryTabParams | undefined;
  /** Navigating with params also clears the search. */
  Leads: { filter: LeadFilter } | undefined;
  Deals: { filter: keyof DealCounts } | undefined;
  Network: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccessParamList &
  DealParamList &
  InventoryParamList &
  HomeParamList &
  LeadParamList &
  NetworkParamList &
  ProfileParamList &
  QuoteParamList &
  VisitParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}

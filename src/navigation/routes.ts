import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Book, BookList } from '@/domain/records';
import type { BookOptionValues } from '@/features/addBook/useDefaultBookOptions';
import type { AddBookMethod } from '@/state/preferences';

import type { BackupRouteParams } from './backupScreens';
import type { CsvRouteParams } from './csvScreens';
import type { PremiumRouteParams } from './premiumScreens';
import type { ProgressRouteParams } from './progressScreens';
import type { SharingRouteParams } from './sharingScreens';

export type TabRouteParams = {
  Shelf: undefined;
  WantToRead: undefined;
  Ranking: undefined;
  Goals: undefined;
  Settings: undefined;
};

type CoreRouteParams = {
  /** First launch on a phone with no child, else the tabs. */
  Home: NavigatorScreenParams<TabRouteParams> | undefined;
  /** A new `formKey` starts the screen afresh. */
  AddBook: { method?: AddBookMethod; list?: BookList; formKey?: string } | undefined;
  ManualBook: {
    details: Partial<Pick<Book, 'isbn' | 'title' | 'author' | 'publisher' | 'coverUrl'>>;
    options: BookOptionValues;
  };
  BookDetail: { bookId: string };
  EditBook: { bookId: string };
  ReorderShelf: { bookId: string };
  Children: undefined;
  AddChild: undefined;
  EditChild: { shelfId: string };
  Tags: undefined;
  RecentlyDeleted: undefined;
  About: undefined;
};

export type RootRouteParams = CoreRouteParams &
  BackupRouteParams &
  CsvRouteParams &
  PremiumRouteParams &
  ProgressRouteParams &
  SharingRouteParams;

export type ScreenProps<Name extends keyof RootRouteParams> = NativeStackScreenProps<
  RootRouteParams,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It merges with the library's.
    interface RootParamList extends RootRouteParams {}
  }
}

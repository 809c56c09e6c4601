import type { ReactElement } from 'react';

import { AddBookScreen } from '@/screens/books/AddBookScreen';
import { BookDetailScreen } from '@/screens/books/BookDetailScreen';
import { EditBookScreen } from '@/screens/books/EditBookScreen';
import { ManualBookScreen } from '@/screens/books/ManualBookScreen';
import { AddChildScreen } from '@/screens/children/AddChildScreen';
import { ChildrenScreen } from '@/screens/children/ChildrenScreen';
import { EditChildScreen } from '@/screens/children/EditChildScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { RecentlyDeletedScreen } from '@/screens/settings/RecentlyDeletedScreen';
import { TagsScreen } from '@/screens/settings/TagsScreen';
import { ReorderShelfScreen } from '@/screens/shelf/ReorderShelfScreen';

import { Stack } from './Stack';

/** These screens need a child. The navigator removes them when the last child is deleted. */
export function renderLibraryScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="AddBook" component={AddBookScreen} />
      <Stack.Screen name="ManualBook" component={ManualBookScreen} />
      <Stack.Screen name="BookDetail" component={BookDetailScreen} />
      <Stack.Screen name="EditBook" component={EditBookScreen} />
      <Stack.Screen name="ReorderShelf" component={ReorderShelfScreen} />
      <Stack.Screen name="Children" component={ChildrenScreen} />
      <Stack.Screen name="AddChild" component={AddChildScreen} />
      <Stack.Screen name="EditChild" component={EditChildScreen} />
      <Stack.Screen name="Tags" component={TagsScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Group>
  );
}

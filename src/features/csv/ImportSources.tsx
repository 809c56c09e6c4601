import BookMarked from 'lucide-react-native/icons/book-marked';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { SettingsRow } from '@/components/SettingsRow';

export function ImportSources(): ReactElement {
  return (
    <ListGroup
      title="Works with"
      footnote="It’s safe to import a file again: nothing is added twice."
    >
      <SettingsRow
        icon={Table}
        label="Your own spreadsheet"
        description="Save it as CSV, with a Title column and any of Date, Author, ISBN, Count, Mood, Comment and Tags."
      />
      <SettingsRow
        icon={BookMarked}
        label="Other reading apps"
        description="The CSV export of Goodreads, StoryGraph or Openreads."
      />
      <SettingsRow
        icon={MoonStar}
        label="Oncemore"
        description="A spreadsheet exported from any child’s shelf."
      />
    </ListGroup>
  );
}

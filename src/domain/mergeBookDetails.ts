import { MAX_TAG_COUNT } from './limits';
import type { Book } from './records';
import { normalizeTags } from './tags';

export function mergeBookDetails(target: Book, source: Book): Book {
  return {
    ...target,
    list: source.list === 'read' ? 'read' : target.list,
    tags: normalizeTags([...target.tags, ...source.tags]).slice(0, MAX_TAG_COUNT),
    note: target.note ?? source.note,
    coverPhotoId: target.coverPhotoId ?? source.coverPhotoId,
  };
}

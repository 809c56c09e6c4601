/** Text lengths count Unicode code points, as on the server. */
export const MAX_NAME_LENGTH = 30;
export const MAX_TAG_LENGTH = 30;
export const MAX_AUTHOR_LENGTH = 200;
export const MAX_PUBLISHER_LENGTH = 200;
export const MAX_TITLE_LENGTH = 300;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_NOTE_LENGTH = 500;

export const MAX_TAG_COUNT = 20;
export const MAX_CHILD_COUNT = 20;
export const MAX_BOOK_COUNT = 20_000;
export const MAX_READING_COUNT = 200_000;
export const MAX_EXTERNAL_READING_COUNT = 100_000;
export const MAX_GOAL_TARGET = 100_000;

export const MAX_CSV_FILE_BYTES = 20_000_000;
export const MAX_BACKUP_FILE_BYTES = 150_000_000;

export const DELETED_BOOK_RETENTION_DAYS = 30;

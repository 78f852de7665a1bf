export const MAIN_FILE_NAME = 'whirligig.json';
/** A save writes here first. When it is valid, it is never older than the main file. */
export const TEMPORARY_FILE_NAME = 'whirligig.tmp.json';
/** The main file of the save before the last. */
export const BACKUP_FILE_NAME = 'whirligig.backup.json';
/** Outside the save rotation: the data that a restore replaced, or the last good copy after corruption. */
export const PREVIOUS_FILE_NAME = 'whirligig.previous.json';
export const STAGED_PREVIOUS_FILE_NAME = 'whirligig.previous.tmp.json';

export const DOCUMENT_FILE_PREFIX = 'whirligig.';
export const CORRUPT_FILE_PREFIX = 'whirligig.corrupt-';
export const EXPORT_FILE_PREFIX = 'whirligig-export-';

import { type ImportFailure, MAX_IMPORT_MEGABYTES } from '../../../store/actions/dataActions';

/** `['activities', 2, 'weight']` becomes "activities[2].weight". */
function formatPath(path: readonly PropertyKey[]): string {
  return path
    .map((key, index) => (typeof key === 'number' ? `[${key}]` : `${index === 0 ? '' : '.'}${String(key)}`))
    .join('');
}

export function describeImportFailure(failure: ImportFailure): string {
  switch (failure.kind) {
    case 'empty':
      return 'That file is empty.';
    case 'truncated':
      return 'That file is cut off. Try copying or downloading it again.';
    case 'not-json':
      return 'That file isn’t valid JSON. Choose one made by Export JSON.';
    case 'not-a-document':
      return 'That file isn’t a Whirligig export. Choose one made by Export JSON.';
    case 'not-utf8':
      return 'That file isn’t UTF-8 text. If you edited an export, save it as UTF-8.';
    case 'newer-version':
      return 'That file comes from a newer Whirligig. Update the app, then try again.';
    case 'too-large':
      return `That file is over ${MAX_IMPORT_MEGABYTES} MB, too large to be a Whirligig export.`;
    case 'unreadable':
      return 'Your phone couldn’t open that file. If it’s in the cloud, download it first.';
    case 'invalid-value':
      return `That file has a missing or wrong value at ${formatPath(failure.path)}.`;
    case 'duplicate':
      return `That file lists the same item twice, at ${formatPath(failure.path)}.`;
    case 'dangling-reference':
      return `That file refers to an item that it doesn’t contain, at ${formatPath(failure.path)}.`;
  }
}

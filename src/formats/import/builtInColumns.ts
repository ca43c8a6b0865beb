import type {SourceFeature} from './ImportSource';

/** The columns in which this app's exports carry what is not an attribute. The spelling is exact. */
export function isBuiltInColumn(name: string): boolean {
  return /^(name|note|folder|photos(_\d+)?)$/.test(name);
}

const FOLDER_SEPARATOR = ' / ';

const IMAGE_EXTENSION = /\.(jpe?g|png|webp|heic|gif)$/i;

export function isImageName(name: string): boolean {
  return IMAGE_EXTENSION.test(name);
}

/** Returns the image paths in an attribute value, of which there may be several. */
export function listPhotoReferences(text: string): string[] {
  // Most text fails the first test, which spares it the regular expression.
  const mayEndInExtension =
    text[text.length - 4] === '.' || text[text.length - 5] === '.';
  return mayEndInExtension && isImageName(text)
    ? text
        .replace(/(\.[a-z]{3,4})\s*[;|,]\s*/gi, '$1\n')
        .split('\n')
        .filter(isImageName)
    : [];
}

/** Moves the value into `feature` and returns true, unless the format has already set that property. */
export function applyBuiltInColumn(
  feature: SourceFeature,
  columnName: string,
  text: string,
): boolean {
  if (columnName === 'name' && (!feature.name || feature.name === text)) {
    feature.name = text;
  } else if (
    columnName === 'note' &&
    (!feature.note || feature.note === text)
  ) {
    feature.note = text;
  } else if (columnName === 'folder' && !feature.folderPath?.length) {
    feature.folderPath = text.split(FOLDER_SEPARATOR);
  } else {
    return false;
  }
  return true;
}

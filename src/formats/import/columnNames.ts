const QUALIFIERS = new Set([
  'm',
  'ft',
  'usft',
  'ftus',
  'feet',
  'deg',
  'degree',
  'degrees',
  'dd',
  'dms',
  'decimal',
  'wgs',
  'wgs84',
  '84',
  'utm',
  'gps',
  'coord',
  'coordinate',
  'grid',
  'local',
  'us',
  'msl',
  'amsl',
  'meters',
  'metres',
]);

/** Headings by meaning, in the spelling that `normalizeHeading` gives and in order of preference. */
const HEADINGS = {
  name: 'name nom nombre nome naam navn namn nimi nazev nazov nazwa nev nume isim название имя назва име ονομα 名称 名前 이름 title label',
  pointId:
    'point pointname pointid pointnumber pointno ptid ptno pt p id punktnummer punktnr punkt punto ponto nokta bod nr no number numer numero cislo station номер 点名 点号',
  longitude:
    'longitude lon long lng longitud longitudine lange langengrad lengtegraad dlugosc boylam долгота довгота 经度 経度 경도',
  latitude:
    'latitude lat latitud latitudine breite breitengrad breedtegraad szerokosc enlem широта 纬度 緯度 위도',
  easting:
    'easting westing eastings east e rechtswert rechts rw ostwert ost este est oost ita 东坐标',
  northing:
    'northing southing northings north n hochwert hoch hw nordwert nord norte noord pohjoinen 北坐标',
  x: 'x pointx xcoord xkoord coordx xcoordinate coordenadax',
  y: 'y pointy ycoord ykoord coordy ycoordinate coordenaday',
  height:
    'heightsealevel heightunknowndatum heightellipsoidal elevation elev ele z pointz altitude alt orthometricheight orthoheight orthohgt elevft elevm altft altm height h hohe hoehe hoogte hojd hoyde korkeus cota quota altitud altura elevacion kot vyska wysokosc level rl высота отметка 高程 標高 ellipsoidalheight ellipsoidheight ellipheight elliphgt ellheight hae',
  zone: 'zone zona',
  code: 'code kod codigo description desc',
};

/** Words that make a column something other than the point's own position, as in `Height (antenna)`. */
const OTHER_QUANTITY =
  /^(antenna|ant|rod|pole|instrument|target|base|origin|rms|sd|std|stdev|sigma|err|error|accuracy|precision|delta|offset)$/;

// Any cell may be tested as a heading, and one of WKT can be megabytes long.
const MAX_HEADING_LENGTH = 200;

export type HeadingKind = keyof typeof HEADINGS;

/** Returns the lower-case ASCII words, also of `decimalLatitude` and `stop_lat`. */
export function listHeadingWords(heading: string): string[] {
  return (
    heading
      .slice(0, MAX_HEADING_LENGTH)
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .toLowerCase()
      .match(/[a-z]+/g) ?? []
  );
}

export function namesOtherQuantity(heading: string): boolean {
  return listHeadingWords(heading).some(word => OTHER_QUANTITY.test(word));
}

/** Drops case, accents, punctuation and units: `Höhe [m]` becomes `hohe`. */
function normalizeHeading(heading: string): string {
  return heading
    .slice(0, MAX_HEADING_LENGTH)
    .replace(/\(.*\)|\[.*\]/g, '')
    .replace(/^(lat|lon)(\w*)[ °]+([nsew]|north|south|east|west)$/i, '$1$2')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('ł', 'l')
    .replaceAll('ø', 'o')
    .split(/[^a-z0-9\u00c0-\uffff]+/)
    .filter(word => !QUALIFIERS.has(word))
    .join('');
}

/** Like `findHeading`, for several kinds among the same headings. */
export function createHeadingFinder(
  headings: string[],
): (kind: HeadingKind) => number | null {
  const normalized = headings.map(normalizeHeading);
  return kind => {
    const match = HEADINGS[kind]
      .split(' ')
      .find(name => normalized.includes(name));
    return match === undefined ? null : normalized.indexOf(match);
  };
}

/** Returns the index of the heading that best names `kind`, or null. */
export function findHeading(
  headings: string[],
  kind: HeadingKind,
): number | null {
  return createHeadingFinder(headings)(kind);
}

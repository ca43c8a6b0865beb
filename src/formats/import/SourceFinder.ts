import {getBaseName, getExtension} from '@/models/filePath';
import {createId} from '@/models/id';
import {createTimeSlicer, throwIfCancelled} from '@/models/task';
import type {StorageContext} from '@/runtime/AppContext';
import type {SqlConnection} from '@/services/SqliteService';

import {openCsvReader} from '../csv/readCsv';
import {hasPositionTable} from '../csv/readTable';
import {extractZip} from '../extractZip';
import {openGeoJsonReader} from '../geojson/readGeoJson';
import {openGpxReader} from '../gpx/readGpx';
import {KmlReader} from '../kml/KmlReader';
import {openShapefileReader} from '../shapefile/readShapefile';
import {readFileHead} from '../text/TextChunkReader';
import {isImageName} from './builtInColumns';
import type {FileKind} from './detectFormat';
import {detectFileKind} from './detectFormat';
import type {ImportSource, SourceContext} from './ImportSource';
import type {InputFile} from './InputFiles';
import {getFileTitle, InputFiles} from './InputFiles';
import {checkFileSize} from './limits';
import {listSqliteSources} from './listSqliteSources';
import {ProblemLog} from './ProblemLog';

// A zip of zips or of KMZ files.
const MAX_ARCHIVE_DEPTH = 2;
export const SHAPEFILE_PART_EXTENSIONS = ['shx', 'dbf', 'prj', 'cpg'];
// Indexes, styles and metadata, and what macOS and Windows add to a directory.
const AUXILIARY_NAME =
  /\.(sbn|sbx|qix|qpj|qmd|qml|atx|lyrx?|lock|cst|(shp|aux)\.xml)$|(^|\/)(__MACOSX\/|\.|Thumbs\.db$|desktop\.ini$)/i;
const OFFICE_MEMBER_NAMES = ['[Content_Types].xml', 'content.xml'];

const READER_OPENERS = {
  shapefile: openShapefileReader,
  gpx: openGpxReader,
  csv: openCsvReader,
  geojson: openGeoJsonReader,
};

/** Picked files, or the members of one archive. */
interface FileGroup {
  siblings: InputFiles;
  archive: InputFile | null;
  depth: number;
}

function countDirectories(file: InputFile): number {
  return file.name.split('/').length;
}

/** Returns the documents of a KMZ with the root first, or none if the group is not a KMZ. */
function listKmzDocuments({siblings, archive}: FileGroup): InputFile[] {
  const documents = siblings.all.filter(
    file => getExtension(file.name) === 'kml',
  );
  const isDefaultRoot = (file: InputFile) =>
    getBaseName(file.name).toLowerCase() === 'doc.kml';
  if (
    !archive ||
    (getExtension(archive.name) !== 'kmz' && !documents.some(isDefaultRoot))
  ) {
    return [];
  }
  return documents.sort(
    (first, second) =>
      countDirectories(first) - countDirectories(second) ||
      Number(isDefaultRoot(second)) - Number(isDefaultRoot(first)),
  );
}

/** Finds the sources in files, and in the archives among them. */
export class SourceFinder {
  readonly sources: ImportSource[] = [];
  readonly problemLog = new ProblemLog();
  readonly connections = new Set<SqlConnection>();

  constructor(
    private readonly storage: StorageContext,
    private readonly workDirectory: string,
    private readonly signal: AbortSignal | undefined,
  ) {}

  async addGroup(
    files: InputFile[],
    archive: InputFile | null,
    depth: number,
  ): Promise<void> {
    const siblings = new InputFiles(
      files.filter(file => !AUXILIARY_NAME.test(file.name)),
    );
    const group = {siblings, archive, depth};
    const kmzDocuments = listKmzDocuments(group);
    const [kmzRoot, ...otherDocuments] = kmzDocuments;
    if (archive && kmzRoot) {
      const context = this.createContext(kmzRoot, group);
      this.sources.push({
        name: archive.name,
        format: 'kml',
        file: kmzRoot,
        siblings,
        openReader: async options =>
          new KmlReader(
            context,
            options,
            getFileTitle(archive),
            otherDocuments,
          ),
      });
    }
    const slicer = createTimeSlicer(this.signal);
    const claimedFiles = new Set(kmzDocuments);
    for (const file of siblings.all) {
      checkFileSize(file.name, file.byteCount);
      const isShapefilePart =
        SHAPEFILE_PART_EXTENSIONS.includes(getExtension(file.name)) &&
        siblings.findSidecar(file, 'shp');
      if (
        !claimedFiles.has(file) &&
        !isShapefilePart &&
        !isImageName(file.name)
      ) {
        await this.addFile(file, group);
      }
      if (slicer.isSliceOver()) {
        await slicer.yieldToEventLoop();
      }
    }
  }

  private createContext(file: InputFile, {siblings}: FileGroup): SourceContext {
    return {
      storage: this.storage,
      file,
      siblings,
      workDirectory: this.workDirectory,
    };
  }

  /** An archive often holds text and JSON that is not data, where a picked file is meant to be. */
  private async detectKind(
    file: InputFile,
    {archive, depth}: FileGroup,
  ): Promise<FileKind | null> {
    const {files} = this.storage.services;
    if (SHAPEFILE_PART_EXTENSIONS.includes(getExtension(file.name))) {
      return null;
    }
    const kind = await detectFileKind(files, file);
    const isOtherContent =
      (kind === 'zip' && depth >= MAX_ARCHIVE_DEPTH) ||
      (kind === 'csv' && archive && !(await hasPositionTable(files, file))) ||
      (kind === 'geojson' &&
        archive &&
        !/"(Feature|coordinates)/.test((await readFileHead(files, file)).text));
    return isOtherContent ? null : kind;
  }

  private async addFile(file: InputFile, group: FileGroup): Promise<void> {
    const kind = await this.detectKind(file, group);
    const context = this.createContext(file, group);
    const reportProblem = this.problemLog.createReporter(
      group.archive?.name ?? file.name,
    );
    if (kind === null) {
      reportProblem('unsupportedItem', file.name);
    } else if (kind === 'zip') {
      const members = await extractZip(
        this.storage.services,
        file.path,
        `${this.workDirectory}/${createId()}`,
      );
      throwIfCancelled(this.signal);
      if (members.some(member => OFFICE_MEMBER_NAMES.includes(member.name))) {
        reportProblem('unsupportedItem', file.name);
      } else {
        await this.addGroup(members, file, group.depth + 1);
      }
    } else if (kind === 'sqlite') {
      this.sources.push(
        ...(await listSqliteSources(context, this.connections, reportProblem)),
      );
    } else {
      this.sources.push({
        name: getBaseName(file.name),
        format: kind,
        file,
        siblings: group.siblings,
        openReader: async options =>
          kind === 'kml'
            ? new KmlReader(context, options, getFileTitle(file), [])
            : READER_OPENERS[kind](context, options),
      });
    }
  }
}

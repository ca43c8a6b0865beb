import {listTreeFiles} from '@/archive/fileTrees';
import type {TaskOptions} from '@/models/task';
import {createTimeSlicer, throwIfCancelled} from '@/models/task';
import {UserError} from '@/models/UserError';
import type {StorageContext} from '@/runtime/AppContext';
import {
  createShareDirectory,
  createTemporaryDirectory,
} from '@/runtime/storagePaths';

import {chooseZipMethod} from '../chooseZipMethod';
import {sanitizeFileName} from '../sanitizeFileName';
import {createFeatureReader} from './createFeatureReader';
import {EXPORT_FORMATS} from './exportFormats';
import {OutputFile} from './OutputFile';
import type {ExportOptions, ExportSelection} from './planExport';
import {
  listPhotos,
  PHOTO_DIRECTORY_NAME,
  planExport,
  readExportContents,
} from './planExport';
import {TextFile} from './TextFile';

/** Copying a photo takes about as long as writing this many features. */
const PHOTO_PROGRESS_WEIGHT = 200;
/** The share of the progress bar that is left for compression, which reports none. */
const ZIP_PROGRESS_FRACTION = 0.1;

export type ExportRequest = ExportSelection & ExportOptions;

export interface ExportedFile {
  /** In the cache directory, where the share sheet can read it. */
  path: string;
  mimeType: string;
}

/** Writes the selected features to one file. After a failure or cancellation no file remains. */
export async function exportFeatures(
  context: StorageContext,
  request: ExportRequest,
  {signal, onProgress}: TaskOptions = {},
): Promise<ExportedFile> {
  const {files, zip} = context.services;
  const format = EXPORT_FORMATS[request.format];
  const plan = planExport(await readExportContents(context, request), request);
  if (plan.featureCount === 0) {
    throw new UserError('exporting:nothingSelected');
  }
  const photos = format.zipExtension ? plan.layers.flatMap(listPhotos) : [];
  const totalWork = plan.featureCount + photos.length * PHOTO_PROGRESS_WEIGHT;
  let finishedWork = 0;
  const advance = (work: number) => {
    throwIfCancelled(signal);
    finishedWork += work;
    onProgress?.(
      (finishedWork / totalWork) *
        (format.zipExtension ? 1 - ZIP_PROGRESS_FRACTION : 1),
    );
  };

  const fileName = `${sanitizeFileName(request.name)}.${format.zipExtension ?? format.extension}`;
  const scratchDirectory = await createTemporaryDirectory(files);
  const outputDirectory = `${scratchDirectory}/output`;
  const outputPath = `${outputDirectory}/doc.${format.extension}`;
  const slicer = createTimeSlicer(signal);
  const outputFiles: OutputFile[] = [];
  const createFile = (path: string) => {
    const file = new OutputFile(files, path);
    outputFiles.push(file);
    return file;
  };
  try {
    await files.makeDirectory(
      photos.length > 0
        ? `${outputDirectory}/${PHOTO_DIRECTORY_NAME}`
        : outputDirectory,
    );
    await format.write({
      ...plan,
      services: context.services,
      outputPath,
      outputDirectory,
      scratchDirectory,
      createFile,
      createTextFile: path => new TextFile(createFile(path), slicer),
      readFeatures: createFeatureReader(
        context.database,
        plan,
        format,
        slicer,
        advance,
      ),
    });
    for (const {sourcePath, linkPath} of photos) {
      await files.copyFile(sourcePath, `${outputDirectory}/${linkPath}`);
      advance(PHOTO_PROGRESS_WEIGHT);
    }
    const zipPath = `${scratchDirectory}/output.zip`;
    if (format.zipExtension) {
      await zip.compress(
        outputDirectory,
        zipPath,
        chooseZipMethod(await listTreeFiles(files, outputDirectory)),
      );
    }
    throwIfCancelled(signal);
    const path = `${await createShareDirectory(files)}/${fileName}`;
    await files.move(format.zipExtension ? zipPath : outputPath, path);
    return {path, mimeType: format.mimeType};
  } finally {
    await Promise.all(outputFiles.map(file => file.idle));
    await files.remove(scratchDirectory);
  }
}

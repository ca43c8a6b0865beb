import {UserError} from '@/models/UserError';

/** The text is not valid in `encoding`, so the user has to name the right one. */
export class UndecodableTextError extends UserError {
  constructor(
    /** The `InputFile.path` of the source whose text failed. */
    readonly filePath: string,
    encoding: string,
    /** Includes the invalid bytes, so that each encoding can be shown applied to them. */
    readonly sampleBytes: Uint8Array,
  ) {
    super('importing:questions.encoding', {encoding: encoding.toUpperCase()});
  }
}

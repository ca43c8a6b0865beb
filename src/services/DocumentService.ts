/** A private copy, in the cache directory, of a file that the user chose. It lasts until the next launch. */
export interface LocalDocument {
  name: string;
  path: string;
}

export interface DocumentService {
  /** Resolves with no documents when the user cancels. */
  pick(options: {allowsMultiple: boolean}): Promise<LocalDocument[]>;
  /** Opens the share sheet for a file in the cache directory. Resolves false when the user cancels. */
  share(path: string, mimeType: string): Promise<boolean>;
  /** Reports files that other apps open with this one, including the file that launched it. */
  watchIncoming(
    onDocument: (document: LocalDocument) => void,
    onError: (error: unknown) => void,
  ): () => void;
}

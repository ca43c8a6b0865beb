export interface PhotoLibraryService {
  /** Returns the paths of temporary copies, which the caller removes; none after a cancellation. */
  pick(): Promise<string[]>;
}

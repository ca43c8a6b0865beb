export interface PhotoLibraryService {}

/** The .shp and the .shx have the same header. */
export const SHP_HEADER_BYTE_COUNT = 100;
export const RECORD_HEADER_BYTE_COUNT = 8;
export const INDEX_ENTRY_BYTE_COUNT = 8;
export const DBF_HEADER_TERMINATOR = 0x0d;

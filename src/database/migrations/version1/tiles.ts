export const TILE_STATEMENTS: string[] = [];

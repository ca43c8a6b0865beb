export const GEODESY_STATEMENTS: string[] = [];

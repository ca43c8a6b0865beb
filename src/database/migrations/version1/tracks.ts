export const TRACK_STATEMENTS: string[] = [];

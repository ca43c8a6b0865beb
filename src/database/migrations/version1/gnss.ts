export const GNSS_STATEMENTS: string[] = [];

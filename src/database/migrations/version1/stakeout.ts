export const STAKEOUT_STATEMENTS: string[] = [];

export interface FeedbackService {
  /** `record` confirms a stored position, `tick` paces stakeout and `alert` demands attention. */
  vibrate(pattern: 'record' | 'tick' | 'alert'): void;
}

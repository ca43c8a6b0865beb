export interface MotionService {}

import type {GraphicsService} from '@/services/GraphicsService';

/** Node and the browser have no worklet runtimes, so the worklet blocks its caller's thread. */
export const runOnSameThread: GraphicsService['runInBackground'] = async (
  worklet,
  ...parameters
) => worklet(...parameters);

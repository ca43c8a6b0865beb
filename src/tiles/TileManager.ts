import type {AppContext, Controller} from '@/runtime/AppContext';

export class TileManager implements Controller {
  constructor(readonly context: AppContext) {}
  async start(): Promise<void> {}
  async stop(): Promise<void> {}
}

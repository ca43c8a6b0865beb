import type {AppContext, Controller} from '@/runtime/AppContext';
import type {BackgroundWork} from '@/runtime/BackgroundWork';

export class GnssController implements Controller {
  constructor(
    readonly context: AppContext,
    readonly backgroundWork: BackgroundWork,
  ) {}
  async start(): Promise<void> {}
  async stop(): Promise<void> {}
}

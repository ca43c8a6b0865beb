import type {GnssController} from '@/gnss/GnssController';
import type {AppContext, Controller} from '@/runtime/AppContext';
import type {BackgroundWork} from '@/runtime/BackgroundWork';

export class TrackRecorder implements Controller {
  constructor(
    readonly context: AppContext,
    readonly gnss: GnssController,
    readonly backgroundWork: BackgroundWork,
  ) {}
  async start(): Promise<void> {}
  async stop(): Promise<void> {}
}

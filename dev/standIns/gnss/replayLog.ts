import {Buffer} from 'buffer';

import type {GnssSimulator} from './createGnssSimulator';

/** Sends a log through the connected receiver in place of the simulated epochs, one GGA per interval. */
export async function replayLog(
  gnss: GnssSimulator,
  log: Uint8Array,
): Promise<void> {
  const {rateHz} = gnss.state.get();
  const epochs = Buffer.from(log)
    .toString('latin1')
    .split(/(?=\$..GGA,)/);
  gnss.state.update({rateHz: 0});
  for (const epoch of epochs) {
    // Choosing a rate in the panel ends the replay.
    if (gnss.state.get().rateHz !== 0) {
      return;
    }
    gnss.sendBytes(Buffer.from(epoch, 'latin1'));
    await new Promise(resolve => setTimeout(resolve, 1000 / (rateHz || 1)));
  }
  gnss.state.update({rateHz});
}

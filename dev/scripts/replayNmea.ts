/** Usage: npm run -s replay-nmea -- LOG. Prints one JSON line per epoch. */
import {createReadStream} from 'node:fs';
import {resolve} from 'node:path';

import {NmeaDecoder} from '@/gnss/nmea/NmeaDecoder';

async function replayNmea(logPath: string | undefined): Promise<void> {
  if (!logPath) {
    throw new Error('Usage: npm run -s replay-nmea -- LOG');
  }
  const decoder = new NmeaDecoder({
    onFix: fix =>
      console.log(
        JSON.stringify({
          ...fix,
          timestamp: new Date(fix.timestamp).toISOString(),
        }),
      ),
  });
  const path = resolve(process.env.INIT_CWD ?? '', logPath);
  for await (const chunk of createReadStream(path)) {
    decoder.write(chunk);
  }
  decoder.flush();
}

replayNmea(process.argv[2]).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});

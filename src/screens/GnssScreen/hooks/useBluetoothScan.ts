import {useEffect, useState} from 'react';

import {assertBluetoothReady} from '@/gnss/receiver/openReceiverLink';
import {useRuntime} from '@/hooks/useRuntime';
import type {BluetoothDevice} from '@/services/BluetoothService';

/** Android's Classic discovery takes about 12 s. */
const SCAN_DURATION_MS = 13_000;

interface Scan {
  isScanning: boolean;
  devices: BluetoothDevice[];
  error: unknown;
}

const NEW_SCAN: Scan = {isScanning: true, devices: [], error: null};

function addDevice(scan: Scan, device: BluetoothDevice): Scan {
  const isListed = scan.devices.some(
    ({address, transport}) =>
      address === device.address && transport === device.transport,
  );
  return isListed ? scan : {...scan, devices: [...scan.devices, device]};
}

/** Asks for the permission and scans, from mounting until the time is up. */
export function useBluetoothScan(): Scan & {restart: () => void} {
  const {services} = useRuntime();
  const [scan, setScan] = useState(NEW_SCAN);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isCurrent = true;
    const updateScan = (update: (current: Scan) => Scan) =>
      isCurrent && setScan(update);
    const runScan = async () => {
      await services.permissions.request('bluetooth');
      await assertBluetoothReady(services);
      if (isCurrent) {
        timer = setTimeout(() => controller.abort(), SCAN_DURATION_MS);
        await services.bluetooth.scan(
          device => updateScan(current => addDevice(current, device)),
          controller.signal,
        );
      }
    };
    const finishScan = (error: unknown) => {
      controller.abort();
      updateScan(current => ({...current, isScanning: false, error}));
    };
    runScan().then(() => finishScan(null), finishScan);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
      controller.abort();
    };
  }, [services, attemptCount]);

  return {
    ...scan,
    restart() {
      setScan(NEW_SCAN);
      setAttemptCount(count => count + 1);
    },
  };
}

import { useEffect, useRef, useState } from 'react';
import type { BackupJob } from '../domain/backup/backup';
import type { Result } from '../types/result';
import { useServices } from './useServices';

const FAILED = {
  ok: false,
  reason: 'That didn’t work, and nothing has changed. Try again.',
} as const;

/** Runs one export or import at a time, with its progress. Unmounting abandons it. */
export function useBackupJob() {
  const { crypto } = useServices();
  const [progress, setProgress] = useState<number>();
  const [fault, setFault] = useState<string>();
  const running = useRef(false);

  useEffect(
    () => () => {
      running.current = false;
    },
    [],
  );

  async function onProgress(share: number) {
    setProgress(share);
    await new Promise<void>(drawn => setTimeout(drawn, 0));
    if (!running.current) {
      throw new Error('Abandoned');
    }
  }

  async function run<T>(
    passphrase: string,
    work: (job: BackupJob) => Promise<Result<T>>,
    onDone: (value: T) => void,
  ) {
    if (running.current) {
      return;
    }
    running.current = true;
    setFault(undefined);
    setProgress(0);
    const result = await work({ crypto, passphrase, onProgress }).catch(
      () => FAILED,
    );
    running.current = false;
    setProgress(undefined);
    if (result.ok) {
      onDone(result.value);
    } else {
      setFault(result.reason);
    }
  }

  return { progress, fault, clearFault: () => setFault(undefined), run };
}

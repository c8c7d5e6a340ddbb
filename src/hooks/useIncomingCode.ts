import { useCallback, useEffect, useState } from 'react';
import type { RotaCode } from '../domain/rotaCode/format';
import { NO_CODE, readRotaCode, TEXT_LIMIT } from '../domain/rotaCode/read';
import type { Result } from '../types/result';
import { useServices } from './useServices';

/** A text field stalls on much more than this, which is still many times any code. */
const SHOWN_LIMIT = 20_000;

interface Incoming {
  /** What the field shows. */
  text: string;
  /** Absent until there is something to read. */
  reading?: Result<RotaCode>;
  /** Why there is still nothing to read. */
  nudge?: string;
}

const NOTHING_COPIED: Incoming = {
  text: '',
  nudge: 'Copy the message with their rota code first, then tap Paste.',
};

function shown(text: string, reading: Result<RotaCode>): Incoming {
  return { text: text.length > SHOWN_LIMIT ? '' : text, reading };
}

function fromField(text: string): Incoming {
  return text.trim() ? shown(text, readRotaCode(text)) : { text: '' };
}

/** Whatever else is on the clipboard is private, and stays off the screen. */
function fromClipboard(text: string): Incoming {
  const reading = readRotaCode(text);
  return reading.ok || reading.reason !== NO_CODE
    ? shown(text, reading)
    : NOTHING_COPIED;
}

function fromBadFile(reason: string): Incoming {
  return { text: '', reading: { ok: false, reason } };
}

function fromFile(text: string): Incoming {
  const reading = readRotaCode(text);
  return reading.ok ? shown(text, reading) : fromBadFile(reading.reason);
}

/** A rota code on its way in, whether typed, pasted or in a file. */
export function useIncomingCode(pasteOnOpening: boolean) {
  const { sharing } = useServices();
  const [incoming, setIncoming] = useState<Incoming>({ text: '' });

  const paste = useCallback(async () => {
    const text = await sharing.readClipboard().catch(() => '');
    setIncoming(fromClipboard(text));
  }, [sharing]);

  useEffect(() => {
    if (pasteOnOpening) {
      paste();
    }
  }, [paste, pasteOnOpening]);

  async function chooseFile() {
    try {
      const file = await sharing.chooseTextFile(TEXT_LIMIT);
      if (file.outcome === 'read') {
        setIncoming(fromFile(file.text));
      } else if (file.outcome === 'tooLarge') {
        setIncoming(
          fromBadFile('That file is over 1 MB, so it is not a rota file.'),
        );
      }
    } catch {
      setIncoming(fromBadFile('That file could not be opened as text.'));
    }
  }

  const type = (text: string) => setIncoming(fromField(text));

  return { ...incoming, type, paste, chooseFile };
}

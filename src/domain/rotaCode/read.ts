import { base64nopad, utf8 } from '@scure/base';
import { Inflate } from 'pako';
import * as v from 'valibot';
import type { Result } from '../../types/result';
import { parsedJson } from '../json';
import { rotaCodeSchema, type RotaCode } from './format';

export const TEXT_LIMIT = 1024 * 1024;
const INFLATED_LIMIT = 64 * 1024;
/** Bounds the work that one paste can cause. */
const CANDIDATE_LIMIT = 8;

export const NO_CODE =
  'There is no rota code in it. A code starts with “RP1:”.';
const CUT_OFF =
  'It is cut off. Copy all of it, from “RP1:” to the semicolon at the end.';
const DAMAGED = 'It was damaged on the way. Ask for it to be sent again.';
const NEWER = 'It comes from a newer Rotapenny. Update the app to read it.';
const SEVERAL = 'There is more than one code here. Paste one at a time.';
const NOT_A_ROTA = 'What it holds is not a complete rota.';
const TOO_MUCH_TEXT = 'The text is too long: over 1 MB. Paste just the code.';
const TOO_LARGE = 'It is too large: over 64 KB once unpacked.';

/**
 * What chat and e-mail add: spaces, line breaks, quote marks and invisible
 * characters. Padding goes too, as a saved e-mail spells it "=3D" and also
 * ends its lines with "=".
 */
const FILLER =
  /[\s>|\0\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]+|=(?:3D)?/g;
/** An app that takes the code for a link may put its first letters in lower case. */
const WHOLE_CODE = /RP1:([a-z0-9+/]+);/gi;

function refused(reason: string): Result<never> {
  return { ok: false, reason };
}

function unpack(payload: string): Result<string> {
  // One chunk holds any rota, so a full chunk is the signal to stop.
  const inflater = new Inflate({
    windowBits: 15,
    chunkSize: INFLATED_LIMIT + 1,
  });
  let bytes: Uint8Array = new Uint8Array();
  inflater.onData = chunk => {
    bytes = chunk;
    if (bytes.length > INFLATED_LIMIT) {
      throw new RangeError(TOO_LARGE);
    }
  };
  try {
    return inflater.push(base64nopad.decode(payload), true)
      ? { ok: true, value: utf8.encode(bytes) }
      : refused(DAMAGED);
  } catch {
    return refused(bytes.length > INFLATED_LIMIT ? TOO_LARGE : DAMAGED);
  }
}

function readPayload(payload: string): Result<RotaCode> {
  const unpacked = unpack(payload);
  if (!unpacked.ok) {
    return unpacked;
  }
  const checked = v.safeParse(rotaCodeSchema, parsedJson(unpacked.value), {
    abortEarly: true,
    message: NOT_A_ROTA,
  });
  return checked.success
    ? { ok: true, value: checked.output }
    : refused(checked.issues[0].message);
}

function whyNoCode(text: string): string {
  if (text.includes('RP1:')) {
    return text.includes(';', text.indexOf('RP1:')) ? DAMAGED : CUT_OFF;
  }
  if (/RP[2-9]:/.test(text)) {
    return NEWER;
  }
  return /[A-Za-z0-9+/]{16};$/.test(text.slice(-17)) ? CUT_OFF : NO_CODE;
}

/** Finds the rota code in whatever was pasted, and reads it. Never throws. */
export function readRotaCode(text: string): Result<RotaCode> {
  if (text.length > TEXT_LIMIT) {
    return refused(TOO_MUCH_TEXT);
  }
  const compact = text.replace(FILLER, '');
  const payloads = new Set(
    Array.from(compact.matchAll(WHOLE_CODE), match => match[1]!),
  );
  if (payloads.size > CANDIDATE_LIMIT) {
    return refused(SEVERAL);
  }
  const readings = Array.from(payloads, readPayload);
  const readable = readings.filter(reading => reading.ok);
  return readable.length > 1
    ? refused(SEVERAL)
    : (readable[0] ?? readings[0] ?? refused(whyNoCode(compact)));
}

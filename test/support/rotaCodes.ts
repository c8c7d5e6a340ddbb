import { Buffer } from 'node:buffer';
import { deflateSync } from 'node:zlib';

/** Packs bytes or text with Node's own zlib, independently of the app's writer. */
export function packed(contents) {
  return `RP1:${Buffer.from(deflateSync(contents)).toString('base64')};`;
}

/** The JSON of Sister's code for 8 – 14 March 2027. */
export function aCode(shifts = [], fields = {}) {
  return {
    sender: 'p8d2w5n0c4',
    name: 'Sister',
    sentAt: '2027-03-06T09:00:00Z',
    from: '2027-03-08',
    to: '2027-03-14',
    shifts,
    ...fields,
  };
}

export function codeText(shifts, fields) {
  return packed(JSON.stringify(aCode(shifts, fields)));
}

export function lateOn(date) {
  return { date, type: 'late', start: '14:00', end: '22:00' };
}

export function nightOn(date) {
  return { date, type: 'night', start: '20:00', end: '07:30', midnights: 1 };
}

import * as v from 'valibot';
import type { CloudFault } from '../../types/account';

const FAULTS: Partial<Record<string, CloudFault>> = {
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'auth/account-exists-with-different-credential': 'otherProvider',
  // A call that never arrives is reported as `internal`.
  'functions/internal': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unavailable': 'unreachable',
};

const coded = v.object({ code: v.string() });

export function faultOf(error: unknown): CloudFault {
  return (v.is(coded, error) && FAULTS[error.code]) || 'refused';
}

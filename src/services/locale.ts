import type { Conventions } from '../types/conventions';

export interface DeviceLocale {
  conventions(): Conventions;
}

import { Platform } from 'react-native';
import { alarmsOver } from './alarmsOver';
import NativeAlarmScheduler from './specs/NativeAlarmScheduler';

export const deviceAlarms = alarmsOver(NativeAlarmScheduler, Platform.OS);

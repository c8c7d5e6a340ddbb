import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from '../storage';

export const deviceStorage: DeviceStorage = createAsyncStorage('rotapenny');

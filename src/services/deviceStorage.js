import AsyncStorage from '@react-native-async-storage/async-storage';
import { openStorage } from './storage/gateway';

export const openDeviceStorage = () => openStorage(AsyncStorage);

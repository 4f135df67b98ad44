// The device's position, from expo-location. It is used on the device only.
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { DeviceLocation } from './mapTypes';

export const deviceLocation: DeviceLocation = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  async getCoordinate() {
    const { coords } = await getCurrentPositionAsync();
    return { lat: coords.latitude, lng: coords.longitude };
  },
};

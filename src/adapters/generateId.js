import { randomUUID } from 'expo-crypto';

export function generateId() {
  return randomUUID();
}

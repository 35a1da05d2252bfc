// Held at 1.5.5, which has no types, because 1.6.0 crashes Node 20 on import.
declare module 'fs-native-extensions' {
  export function tryLock(descriptor: number): boolean;
}

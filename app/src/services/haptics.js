import * as Haptics from 'expo-haptics';

/** A light tap, on devices that can give one. */
export const tap = () => Haptics.selectionAsync().catch(() => {});

import {requireOptionalNativeModule} from 'expo';

/** The Kotlin module in modules/floating-card. It is null on iOS and in Expo Go. */
export const overlayModule = requireOptionalNativeModule('FloatingCard');

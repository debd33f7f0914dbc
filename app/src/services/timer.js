import {overlayModule} from './overlayModule';

/** (ms) → resolves after that long, also behind another app, where Android stops JavaScript's timers. */
export const sleep = ms =>
  overlayModule?.sleep(ms) ?? new Promise(resolve => setTimeout(resolve, ms));

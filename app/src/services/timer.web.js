// A hidden tab's timers are slowed; those of its floating window are not, but end when it closes.
export const sleep = ms =>
  new Promise(resolve => {
    setTimeout(resolve, ms);
    window.documentPictureInPicture?.window?.setTimeout(resolve, ms);
  });

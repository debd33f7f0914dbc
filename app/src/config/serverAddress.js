const LOCAL_HOST =
  /^(localhost|\[::1\]|.+\.local|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

/** (address) → it without a final slash. Throws unless it is HTTPS, or HTTP on a local network. */
export const checkServerAddress = address => {
  if (!address) {
    throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of the server.');
  }
  const {protocol, hostname} = new URL(address);
  if (
    protocol !== 'https:' &&
    !(protocol === 'http:' && LOCAL_HOST.test(hostname))
  ) {
    throw new Error(
      `${address} would send passwords unencrypted. Use an https:// address.`,
    );
  }
  return address.replace(/\/+$/, '');
};

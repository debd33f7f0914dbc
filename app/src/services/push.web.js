// A closed page can be woken only by a push vendor, and the app uses none.
export const PushService = {
  register: async () => null,
  schedule: async () => 'unsupported',
  cancel: async () => {},
};

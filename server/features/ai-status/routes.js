import {boolean, nullable, object, string} from '../../schemas.js';

const hostOf = provider => provider && new URL(provider.baseUrl).host;

export default async app => {
  const {ai} = app.settings;
  app.get(
    '/ai/status',
    {
      schema: {
        summary:
          'The hosts that text and recordings would go to; null where no provider is set',
        response: {
          200: object({
            chatHost: nullable(string),
            transcriptionHost: nullable(string),
            isFake: boolean,
          }),
        },
      },
    },
    async () => ({
      chatHost: hostOf(ai.chat),
      transcriptionHost: hostOf(ai.transcription),
      isFake: Boolean(ai.isFake),
    }),
  );
};

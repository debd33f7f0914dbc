import dayjs from 'dayjs';

/** (title, extension) → a dated name that every file system and file URL accepts. */
export const fileName = (title, extension) => {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[...words, dayjs().format('YYYY-MM-DD')].join('-')}.${extension}`;
};

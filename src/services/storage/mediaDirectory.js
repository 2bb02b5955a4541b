/** Holds downloaded images, and nothing that is unsent. */
export const MEDIA_DIRECTORY = 'media';

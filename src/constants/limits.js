export const MAX_FILE_SIZE_BYTES = 15 * 1024 * 1024;
export const MAX_IMAGE_SIDE_PX = 2000;
export const MAX_WEIGHT_T = 200;
export const MAX_NOTE_LENGTH = 500;
export const MAX_NAME_LENGTH = 120;

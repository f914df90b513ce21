export const MAX_FILE_SIZE_BYTES = 15 * 1024 * 1024;
export const MAX_IMAGE_SIDE_PX = 2000;
export const MAX_WEIGHT_T = 200;
export const MAX_NOTE_LENGTH = 500;
export const MAX_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_INSTRUCTIONS_LENGTH = 1000;
export const MAX_REGISTRATION_LENGTH = 20;
export const MAX_JOB_BATCH_SIZE = 100;
export const MAX_QUERY_LENGTH = 100;
export const MAX_GEOCODE_QUERY_LENGTH = 4000;
export const MAX_MESSAGE_LENGTH = 2000;

export const MAX_PERIOD_DAYS = 366;

/** Text limits count code points. */
export const MAX_HUNT_NAME_LENGTH = 40;
export const MAX_CLUE_LENGTH = 300;
export const MAX_HINT_LENGTH = 300;
export const MAX_ANSWER_NOTE_LENGTH = 100;
export const MAX_HUNTER_NAME_LENGTH = 20;
export const MAX_COMPLETION_MESSAGE_LENGTH = 140;

export const FREE_CUSTOM_CLUE_LIMIT = 3;
export const MAX_HUNTER_COUNT = 6;
/** Keeps a stored hunt below 2 MB, the largest value that AsyncStorage can read on Android. */
export const MAX_EGG_COUNT = 500;

export const PASSCODE_LENGTH = 4;
export const PASSCODE_PATTERN = new RegExp(`^\\d{${PASSCODE_LENGTH}}$`);
export const PIN_PATTERN = /^\d{4,6}$/;

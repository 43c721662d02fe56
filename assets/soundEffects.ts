export const SOUND_EFFECTS = {
  foundChime: require('./audio/found-chime.m4a'),
  fanfare: require('./audio/fanfare.m4a'),
};

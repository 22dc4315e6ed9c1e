export const shareErrorMessages = {
  no_viewers: 'Sharing is turned off for those contacts. Choose another.',
};

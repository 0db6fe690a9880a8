export const exercise = {
  addToMenu: 'Add to menu',
  pauseVideo: 'Pause the video',
  playVideo: 'Play the video',
  reps: {
    one: '%{count} rep',
    other: '%{count} reps',
  },
  repsPerSide: {
    one: '%{count} rep each side',
    other: '%{count} reps each side',
  },
  bothSides: 'Each side in turn',
  alternatives: 'Easier alternatives',
  about: 'About this exercise',
  equipment: 'You need',
  goals: 'Good for',
  situations: 'Good moments',
  blockedMessage: 'It is hidden in Search and skipped in courses and menus.',
  changeAvoided: 'Change what I avoid',
  confirmStart: {
    title: 'Start this exercise anyway?',
    blocked: 'You have blocked it. It stays blocked afterwards.',
    avoided: 'It includes a movement you avoid: %{movement}.',
    confirm: 'Start anyway',
  },
};

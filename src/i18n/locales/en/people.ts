export const people = {
  whosThere: "Who's there?",
  tapYourAnimal: 'Tap your animal',
  notYou: "If that isn't your animal, tap the door",
  roles: { guardian: 'Guardian', child: 'Child' },
  switchPerson: 'Switch person',
  thisDevice: 'This device',
  add: 'Add someone',
  whoJoins: 'Who else uses this device?',
  addDetail: 'Each person has their own PIN, and sees only what is theirs.',
};

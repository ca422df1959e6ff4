export const privacy = {
  title: 'Data and privacy',
  gist: 'See, copy or erase what is stored',
  kept: {
    title: 'What Pataca keeps',
    text: "The child's first name, birth date, devices and statement, and what they write, record or photograph here. It is used only to run the account. The child, their guardians and the bank can see it, and the card issuer gets the first name. The holder can take a copy, or erase it.",
  },
  consent: {
    bySaving: 'By saving, you agree to what Pataca keeps, as a parent or legal guardian.',
    question: 'Do you agree, as a parent or legal guardian?',
    agree: 'I agree',
    given: (date: string): string => `Agreed on ${date}`,
    needed: (name: string): string => `Your consent for ${name}'s data`,
    neededDetail: 'See what is kept. The account works meanwhile.',
    order: (name: string): string => `Record your consent for ${name}'s data`,
  },
  stored: 'Stored now',
  counts: {
    entryCount: 'Statement entries',
    requestCount: 'Requests',
    explanationCount: 'Explanations',
    clipCount: 'Voice clips',
    photoCount: 'Photos',
  },
  copy: {
    label: 'Take a copy',
    detail: 'One ZIP file with all that is stored, voice clips and photos included.',
  },
  erasing: 'Erase',
  final: "This can't be undone.",
  media: {
    label: 'Erase voices and photos',
    detail: 'Every clip and photo goes, from Pataca and from each device. Written words stay.',
    order: (name: string): string => `Erase ${name}'s voice clips and photos`,
  },
  everything: {
    label: 'Erase everything',
    detail:
      'This erases the name, the birth date and everything written or recorded, and the account leaves the app. Amounts, times and shops stay with the bank.',
    order: (name: string): string => `Erase all of ${name}'s data`,
  },
  closeAndErase: (name: string): string => `Close ${name}'s account and erase the voice clips and photos`,
  erased: { media: 'Voices and photos erased', everything: 'Erased account' },
  obstacles: {
    open: 'Close the account first, in Edit account.',
    debt: 'Cover the balance first.',
    dispute: 'Wait for the open dispute to be decided.',
  },
};

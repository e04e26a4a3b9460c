export const VERIFICATION_KINDS = {
  identity: {
    queueName: 'identityVerifications',
    description: 'Members who sent a document and a selfie. Oldest first.',
    subjectHeader: 'Document',
    approvalDescription: 'They get the verified badge and a higher daily withdrawal limit.',
    getImageLabel: (index) => ['Document', 'Selfie'][index],
    checklist: [
      'The name and date of birth match the account.',
      'The selfie shows the person on the document.',
      'The document is legible, unaltered and in date.',
    ],
  },
  listing: {
    queueName: 'listingVerifications',
    description: 'Professionals and artisans who sent evidence of their work. Oldest first.',
    subjectHeader: 'Listing',
    approvalDescription: 'The listing gets the verified badge, until its name or trade changes.',
    getImageLabel: (index) => `Evidence ${index + 1}`,
    checklist: [
      'The evidence names this person or business.',
      'It shows the trade that the listing offers.',
      'The photos are their own work.',
    ],
  },
};

export const photos = {
  add: 'Add a photo',
  edit: 'Edit photo',
  delete: 'Delete photo',
  replace: 'Replace the photo',
  kind: 'What it shows',
  kinds: {
    all: 'All',
    belly: 'Belly',
    ultrasound: 'Ultrasound',
  },
  takenDate: 'Taken on',
  pregnancyDay: 'That is day %{day} of her pregnancy.',
  outsidePregnancy: 'That is outside this pregnancy, so the photo will show its date only.',
  imageRequired: 'Take or choose a photo first.',
  count: {
    one: '%{count} photo',
    other: '%{count} photos',
  },
  position: '%{number} of %{total}',
  previous: 'Previous photo',
  next: 'Next photo',
  recovered: 'Here is your photo. Save to keep it.',
  empty: {
    all: {
      title: 'No photos yet',
      message:
        'Keep her scans and her growing belly here, each labelled with its day of pregnancy.',
    },
    belly: {
      title: 'No belly photos yet',
      message: 'Take one from the same side each month, and you will see her change.',
    },
    ultrasound: {
      title: 'No scans yet',
      message: 'Ask your vet for the picture, or take a photo of the scanner’s screen.',
    },
  },
  missing: {
    title: 'Photo not available',
    message:
      'Its file is missing from this phone. Import a backup that has it, or replace the photo.',
  },
};

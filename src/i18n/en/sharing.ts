export const sharing = {
  pictures: 'Pictures to post',
  documents: 'Documents to print or send',
  details: {
    dayCount: 'Her ring and foaling window',
    pregnancyRecord: 'For a vet, a studbook or a buyer',
    album: 'Her photos in order, with a cover',
  },
  shareImage: 'Share picture',
  sharePdf: 'Share PDF',
  print: 'Print',
  needsBirthRecord: 'Then you can share an announcement and a certificate.',
  photoHint: 'Add a photo to the birth record, and it takes the place of the drawing.',
  watchTeam: {
    title: 'Watch team',
    send: 'Send status to watch team',
    sendShort: 'Send status',
    detail: 'Day count, window and latest milk reading',
  },
  pdf: {
    previewHint: 'A short preview. Print shows every A4 page.',
    moreRows: {
      one: '%{count} more row in the PDF',
      other: '%{count} more rows in the PDF',
    },
    morePhotos: {
      one: '%{count} more photo in the PDF',
      other: '%{count} more photos in the PDF',
    },
    preparingPhotos: 'Preparing the photos…',
    creating: 'Making the PDF…',
  },
  album: {
    noPhotos: 'The album has no belly or ultrasound photos yet.',
    addPhotos: 'Add photos',
    volumes: 'Parts of the album',
    volumeLimit:
      'One PDF holds up to %{limit} photos, so her album comes in parts. Share each part to have them all.',
  },
  errors: {
    image: 'Could not make the picture. Check that your phone has free space, then try again.',
    pdf: 'Could not make the PDF. Check that your phone has free space, then try again.',
    shareSheet: 'Could not open sharing. Try again.',
    unreadableLog:
      'Her log could not be read, so this would be incomplete. Open the notice on Today.',
  },
};

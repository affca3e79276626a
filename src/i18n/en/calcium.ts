export const calcium = {
  title: 'Milk calcium',
  reading: 'Calcium %{ppm} ppm',
  phOnly: 'No calcium yet · %{ph}',
  outlooks: {
    likely: 'Foaling is more likely within 24–72 h, and it could be tonight.',
    staleHigh: 'This high reading is over 3 days old. Keep watching, test again and ask your vet.',
    otherSigns: 'Other signs from the last 3 days point to foaling soon. Keep watching.',
    noReading:
      'From day 310, test each evening once a few drops come easily. Mix 1 part milk with 6 parts distilled water, and log the kit’s reading.',
    staleLow: 'This reading is over a day old and says nothing about tonight. Test again.',
    unlikely: 'Below 200 ppm, foaling is unlikely within about a day of the test.',
  },
  unreliable: 'With placentitis or twins, this test is less reliable. Ask your vet.',
};

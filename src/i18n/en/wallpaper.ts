export const wallpaper = {
  title: 'Wallpaper',
  change: 'Change wallpaper',
  use: 'Use this wallpaper',
  ownPhoto: 'Or your own photo',
  freeChoice: 'On the free plan you choose once for each mare. Try them all before you save.',
  presets: {
    meadow: 'Meadow',
    dawn: 'Dawn',
    harvest: 'Harvest',
    winter: 'Winter',
    night: 'Night',
  },
};

export const licences = {
  version: 'Version %{version}',
  linkFailed: 'The page could not be opened. Check that your phone has a web browser.',
  privacy: {
    title: 'Your privacy',
    records:
      'There is no account and there are no ads. Your records and photos stay on this phone and in its device backup, unless you share or export them.',
    names:
      'Only the foal name feature sends anything to our server: the stud prefix, the foal’s sex, the initial and whether it is the dam’s or the sire’s, the length limit and the breed type. If you report a name, it sends that name and your reason.',
    purchases: 'Purchases are handled by your phone’s app store.',
  },
  art: {
    title: 'Art and photos',
    ownTitle: 'Horses, landscapes and guide pictures',
    ownDetail: 'Drawn for Foalward. The only photos in the app are your own.',
  },
  fonts: 'Fonts',
  software: {
    title: 'Software',
    packages: 'Open-source packages',
    packageCount: {
      one: '%{count} package',
      other: '%{count} packages',
    },
    openProject: 'Open the project’s page',
    noText:
      'This package is published under the %{licence} licence. The project’s page has its terms.',
  },
  sources: {
    title: 'Main sources of the guides',
    note: 'The figures come from these and other published sources. Their authors have not reviewed the app, and the foal’s sizes are rough estimates.',
    subjects: {
      gestation: 'Gestation length and difficult births',
      prematurity: 'Premature foals (in Czech)',
      care: 'Scans and care of the mare',
      vaccination: 'Vaccinating broodmares',
      feeding: 'Feeding broodmares',
      preparation: 'Preparing for foaling',
      signs: 'Signs of foaling',
      calcium: 'Milk calcium',
      ph: 'Milk pH',
      birth: 'The birth',
      redBag: 'Red bag',
      newborn: 'Care of the newborn',
      birthWeight: 'Birth weight',
    },
  },
};

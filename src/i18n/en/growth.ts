export const growth = {
  title: 'Your foal’s growth',
  summary: 'From a honeybee to a sheep in 11 months',
  sizeDetail: 'Your foal in month %{month}',
  month: 'Month %{month}',
  thisMonth: 'this month',
  hidden: 'This page is put away for now. It returns with her next pregnancy.',
  length: 'Length',
  weight: 'Weight',
  centimetres: 'about %{value} cm',
  grams: 'about %{value} g',
  kilograms: 'about %{value} kg',
  underOneGram: 'under 1 g',
  sizeNote:
    'Rough sizes for the end of the month, for a foal born at about 50 kg. Ponies are smaller and heavy breeds larger.',
  turntable: {
    label: '%{size}. A wooden toy that you can turn',
    hint: 'Drag to turn',
    turnLeft: 'Turn left',
    turnRight: 'Turn right',
  },
  animals: {
    honeybee: {
      size: 'As big as a honeybee',
      development:
        'The embryo roams the uterus, then settles at about day 16. By the end of the month its heartbeat shows on a scan, and four buds mark where the legs will be.',
    },
    mouse: {
      size: 'As big as a mouse',
      development:
        'From about day 40 the embryo is called a fetus. Eyelids, ears and nostrils are forming, and the legs end in tiny hooves.',
    },
    chipmunk: {
      size: 'As big as a chipmunk',
      development:
        'It now looks like a very small horse, with a long face and a proper neck. Early this month an experienced vet may be able to tell its sex.',
    },
    hedgehog: {
      size: 'As big as a hedgehog',
      development:
        'The sex organs are developing, and the skin is still bare. With plenty of room, the fetus stretches and turns over, though nothing shows from outside.',
    },
    rabbit: {
      size: 'As big as a rabbit',
      development:
        'The first fine hairs appear on the muzzle and eyelids. The foal more than doubles its weight, and the mare’s needs begin to rise.',
    },
    cat: {
      size: 'As big as a cat',
      development:
        'The foal is long and lean, and strong enough that you may see it move in her flank. Most of the growing is still to come.',
    },
    badger: {
      size: 'As big as a badger',
      development:
        'The face is fully shaped. The bones are hardening, so the foal draws more calcium and phosphorus from the mare.',
    },
    beaver: {
      size: 'As big as a beaver',
      development:
        'Hair grows along the mane and tail. The foal has about a third of its birth weight, and its fastest growth is about to start.',
    },
    dog: {
      size: 'As big as a dog',
      development:
        'A fine coat covers nearly the whole body. The foal is building muscle and storing minerals for its first months.',
    },
    goat: {
      size: 'As big as a goat',
      development:
        'The coat thickens and space is getting tight. The foal looks finished, but its lungs are not yet ready for air.',
    },
    ewe: {
      size: 'As big as a sheep',
      development:
        'The lungs mature last, close to the birth, and each foal takes its own time. During labour it turns to lie with its front feet and nose first.',
    },
  },
};

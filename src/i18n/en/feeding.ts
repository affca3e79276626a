export const feeding = {
  title: 'Feeding by stage',
  summary: 'What she needs, from breeding to nursing',
  currentStage: 'Her stage now',
  otherStages: 'Other stages',
  stages: {
    early: {
      period: 'Months 1–4',
      title: 'Feed as usual',
      energy: 'Energy: her usual amount',
      advice: {
        forage: 'Good grass or hay with minerals is enough for most mares.',
        extra:
          'Give more only if she is thin, working or still nursing. Overfeeding now is the usual mistake.',
      },
    },
    middle: {
      period: 'Months 5–8',
      title: 'A gentle rise',
      energy: 'Energy: a little more each month',
      advice: {
        forage: 'Improve the forage before you add hard feed.',
        balancer: 'A stud balancer covers protein and minerals without making her fat.',
      },
    },
    late: {
      period: 'Month 9 to foaling',
      title: 'Feed the growing foal',
      energy: 'Energy: up to about 1.3 times the usual',
      advice: {
        minerals:
          'Give stud feed, or a balancer to a good doer. The foal is storing copper and other trace minerals.',
        meals: 'Split hard feed into small meals. Expect her to gain about 12–15% in all.',
        fescue: 'Where tall fescue is a risk, keep her off it from day 250, as grass and as hay.',
      },
    },
    lactation: {
      period: 'Nursing',
      title: 'Her hungriest months',
      energy: 'Energy: almost double at first',
      advice: {
        amount:
          'She eats about 2–3% of her weight a day, forage included: 10–15 kg for a 500 kg mare.',
        water: 'She drinks about 50–75% more, so check her water often.',
        condition: 'If her ribs start to show, she needs more.',
      },
    },
  },
  general: {
    title: 'At every stage',
    advice: {
      condition: 'Aim for a body condition of 5–6 out of 9: ribs easy to feel, but not to see.',
      basics: 'Forage comes first, with clean water and salt. Change feeds gradually.',
      vet: 'Call your vet if she goes off her feed or loses weight.',
    },
  },
};

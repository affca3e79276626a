import type { en } from '@/i18n/en';

export interface Credit {
  readonly name: string;
  readonly author: string;
  readonly licence: string;
  readonly url: string;
}

interface GuideSource {
  readonly subject: keyof typeof en.licences.sources.subjects;
  readonly author: string;
  readonly url: string;
}

export const ART_CREDITS: readonly Credit[] = [
  {
    name: 'Fluent Emoji',
    author: 'Microsoft Corporation',
    licence: 'MIT',
    url: 'https://github.com/microsoft/fluentui-emoji/blob/main/LICENSE',
  },
  {
    name: 'Material Design Icons',
    author: 'Pictogrammers',
    licence: 'Apache-2.0',
    url: 'https://github.com/Templarian/MaterialDesign',
  },
];

export const FONT_CREDITS: readonly Credit[] = [
  {
    name: 'Inter',
    author: 'The Inter Project Authors',
    licence: 'OFL-1.1',
    url: 'https://github.com/rsms/inter',
  },
  {
    name: 'Lora',
    author: 'The Lora Project Authors',
    licence: 'OFL-1.1',
    url: 'https://github.com/cyrealtype/Lora-Cyrillic',
  },
];

export const GUIDE_SOURCES: readonly GuideSource[] = [
  {
    subject: 'gestation',
    author: 'McCue & Ferris, 2012',
    url: 'http://onlinelibrary.wiley.com/doi/10.1111/j.2042-3306.2011.00476.x/abstract',
  },
  {
    subject: 'care',
    author: 'Burwash Equine',
    url: 'https://burwashequine.ca/blog/2014/10/16/pregnant-mare-management',
  },
  {
    subject: 'vaccination',
    author: 'MSD Veterinary Manual',
    url: 'https://www.msdvetmanual.com/multimedia/table/sample-vaccination-scheduleforbroodmares',
  },
  {
    subject: 'feeding',
    author: 'dvm360',
    url: 'https://dvm360.com/view/broodmare-nutrition-lactation-remains-most-demanding-period',
  },
  {
    subject: 'preparation',
    author: 'University of Wisconsin',
    url: 'http://www.ansci.wisc.edu/jjp1/equine/parturition/preparation.html',
  },
  {
    subject: 'signs',
    author: 'Michigan State University',
    url: 'https://cvm.msu.edu/hospital/services/equine-services/for-owners/general-conditions-and-seeing-your-vet/breeding/health-and-wellbeing-for-pregnant-mares/before-birth',
  },
  {
    subject: 'calcium',
    author: 'Ley, 1993',
    url: 'https://discovery.researcher.life/article/the-sensitivity-specificity-and-predictive-value-of-measuring-calcium-carbonate-in-mares-prepartum-mammary-secretions/e2e214dd39723f9db226484d378e6271',
  },
  {
    subject: 'ph',
    author: 'Magalhaes et al.',
    url: 'https://experts.illinois.edu/en/publications/conductivity-of-mammary-gland-secretions-is-a-sensitive-and-speci',
  },
  {
    subject: 'birth',
    author: 'Penn Vet',
    url: 'http://cal.vet.upenn.edu/projects/fieldservice/Equine/foaling/stage2.htm',
  },
  {
    subject: 'redBag',
    author: 'Horse Side Vet Guide',
    url: 'https://horsesidevetguide.com/drv/Observation/616/foaling-red-sac-shown-red-bag-delivery/',
  },
  {
    subject: 'newborn',
    author: 'Manual of Equine Neonatal Medicine',
    url: 'https://www.ivis.org/library/manual-of-equine-neonatal-medicine/post-foaling-procedures-routine-low-risk-foals',
  },
  {
    subject: 'prematurity',
    author: 'Veterinární univerzita Brno',
    url: 'https://cit.vfu.cz/nz/NHZ/nem.hribat.html',
  },
  {
    subject: 'birthWeight',
    author: 'Kentucky Equine Research',
    url: 'https://ker.com/published/factors-affecting-birth-weight-in-thoroughbred-foals-born-in-kentucky-united-kingdom-and-australia/',
  },
];

import type { CzechCatalogue } from '../catalogueTypes';
import type { newborn as source } from '../en/newborn';

export const newborn: CzechCatalogue<typeof source> = {
  sinceBirth: 'Od narození v %{time}',
  hours: '%{hours} h',
  minutes: '%{minutes} min',
  after: 'po %{duration}',
  remaining: 'zbývá %{duration}',
  overdue: '%{duration} po limitu',
  dueAt: 'Do %{time}',
  doneAt: 'V %{time}',
  periodOver:
    'První den uplynul a časovače se zastavily. Pokud některý z kroků níže nenastal, ihned volejte veterináře.',
  prompts: {
    stand: 'Volejte veterináře. Hříbě, které nestojí, se nedostane k mlezivu.',
    nurse: 'Volejte veterináře. Hříbě potřebuje mlezivo co nejdřív.',
    placenta: 'Ihned volejte veterináře. Za lůžko nikdy netahejte, podvažte ho nad hlezny.',
  },
  breathing: {
    title: 'Pokud hříbě nedýchá',
    message:
      'Volejte o pomoc, uvolněte nozdry a 20–30 sekund hříbě silně třete. Pak narovnejte krk, ucpěte spodní nozdru a foukejte do horní, až se zvedne hrudník.',
  },
  afterRedBag:
    'Po červeném vaku mohlo mít hříbě nedostatek kyslíku. Ať ho veterinář prohlédne, i když vypadá dobře.',
  firstDayTitle: 'První den',
  firstDay: {
    navel: 'Pupek každých 6 hodin namočte do 0,5% chlorhexidinu.',
    dung: 'Smolka by měla začít odcházet asi do 3 hodin. Pokud hříbě marně tlačí, volejte veterináře.',
    exam: 'Objednejte prohlídku s testem IgG za 12–24 hodin po porodu. Lůžko k ní uschovejte.',
  },
};

export const foalingWindow = {
  title: 'Foaling window',
  spreadTitle: 'When mares foal · approximate',
  curveLabel:
    'A bell curve of foalings that rises from day 320, peaks just after day 340 and fades by day 370. Today is day %{day}.',
  share: 'About %{percent} in 100 mares have foaled by day %{day}.',
  shareNone: 'Day %{day} is still too early for a foal.',
  shareAll: 'Nearly all mares have foaled by day %{day}.',
  source:
    'A smoothed curve from 19,315 Hanoverian foalings. Very early and very late births are a little more common than it shows.',
  dates: {
    startDate: 'Opens · day %{day}',
    averageDate: 'Average · day %{day}',
    endDate: 'Closes · day %{day}',
  },
  countedFrom: 'Counted from %{date}',
  dayOne: 'Her last breeding counts as day 1, so other calculators may land one day later.',
  whyTitle: 'Why a range?',
  why: 'A foal is born when it is ready, and healthy pregnancies differ by weeks. Only about one mare in four foals within three days of the average, so be prepared from the day the window opens.',
  factorsTitle: 'What makes her early or late',
  factors: {
    season: 'Mares that foal in late winter carry about 5–10 days longer than in summer.',
    history: 'She tends to repeat herself: a long pregnancy last time hints at another.',
    sex: 'Colts are carried about 2–4 days longer than fillies.',
    conception: 'She may have conceived a few days after the breeding date.',
  },
  vetTitle: 'When to ask the vet',
  vetSigns: {
    earlySigns: 'Her udder fills before day 270, or you see wax, milk or labour before day 320.',
    unwell: 'She has a discharge, a fever or colic, on any day.',
    late: 'She passes day 370 without foaling.',
  },
};

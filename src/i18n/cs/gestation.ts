import type { CzechCatalogue } from '../catalogueTypes';
import type { gestation as source } from '../en/gestation';

export const gestation: CzechCatalogue<typeof source> = {
  day: 'Den',
  ofAverage: 'z ~%{average}',
  dayOfAverage: '%{day}. den z ~%{average}',
  dayNumber: '%{day}. den',
  dayRange: '%{first}.–%{last}. den',
  todayMarker: 'Dnes · %{day}. den',
  ringLabel: '%{day}. den z přibližně %{average}, březost trvá %{age}',
  phases: {
    beforeWindow: 'Období porodu',
    inWindow: 'Období porodu začalo',
    afterWindow: 'Období porodu uplynulo',
  },
  average: 'Průměr %{date}',
  opens: 'začíná %{when}',
  laterIsNormal: 'i později je to běžné',
  earliestStart: 'Podle prvního připuštění už %{date}',
  pastWindow: {
    title: 'Po 370. dni: poraďte se s veterinářem',
    message:
      'Některé zdravé klisny opravdu nosí tak dlouho. Požádejte veterináře, ať ověří data a zkontroluje hříbě i placentu.',
  },
};

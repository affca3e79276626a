import type { CzechCatalogue } from '../catalogueTypes';
import type { reminders as source } from '../en/reminders';

export const reminders: CzechCatalogue<typeof source> = {
  add: 'Přidat připomínku',
  edit: 'Upravit připomínku',
  delete: 'Smazat připomínku',
  when: 'Kdy',
  repeat: 'Opakování',
  active: 'Zapnuto',
  once: 'Jednou',
  weekly: 'Každý týden',
  everyWeeks: {
    one: 'Každý %{count} týden',
    few: 'Každé %{count} týdny',
    other: 'Každých %{count} týdnů',
  },
  switchedOff: 'Vypnuto',
  passed: 'Proběhlo %{time}',
  emptyTitle: 'Zatím žádné připomínky',
  emptyMessage:
    'Přidejte podkováře, odčervení nebo cokoli jiného, jednorázově či každých pár týdnů.',
  presets: {
    farrier: 'Podkovář',
    deworming: 'Odčervení',
    vet: 'Veterinář',
  },
  errors: {
    title: 'Zadejte název připomínky, nebo ho vyberte níže.',
    past: 'Tento čas už uplynul. Vyberte pozdější.',
  },
};

import type { CzechCatalogue } from '../catalogueTypes';
import type { sharing as source } from '../en/sharing';

export const sharing: CzechCatalogue<typeof source> = {
  pictures: 'Obrázky ke sdílení',
  documents: 'PDF k tisku i odeslání',
  details: {
    dayCount: 'Den březosti a období porodu',
    pregnancyRecord: 'Pro veterináře, plemennou knihu nebo kupce',
    album: 'Její fotky popořadě, s titulní stranou',
  },
  shareImage: 'Sdílet obrázek',
  sharePdf: 'Sdílet PDF',
  print: 'Tisk',
  needsBirthRecord: 'Pak můžete sdílet oznámení i rodný list.',
  photoHint: 'Když do záznamu o narození přidáte fotku, nahradí kresbu.',
  watchTeam: {
    title: 'Hlídka',
    send: 'Poslat zprávu hlídce',
    sendShort: 'Poslat zprávu',
    detail: 'Den březosti, období porodu a poslední test mléka',
  },
  pdf: {
    previewHint: 'Zkrácený náhled. Všechny strany A4 ukáže tlačítko Tisk.',
    moreRows: {
      one: 'V PDF je ještě %{count} řádek',
      few: 'V PDF jsou ještě %{count} řádky',
      other: 'V PDF je ještě %{count} řádků',
    },
    morePhotos: {
      one: 'V PDF je ještě %{count} fotka',
      few: 'V PDF jsou ještě %{count} fotky',
      other: 'V PDF je ještě %{count} fotek',
    },
    preparingPhotos: 'Připravují se fotky…',
    creating: 'Vytváří se PDF…',
  },
  album: {
    noPhotos: 'V albu zatím nejsou fotky bříška ani snímky ze sona.',
    addPhotos: 'Přidat fotky',
    volumes: 'Díly alba',
    volumeLimit:
      'Do jednoho PDF se vejde nejvýše %{limit} fotek, album má proto více dílů. Sdílejte každý zvlášť, ať máte všechny.',
  },
  errors: {
    image: 'Obrázek se nepodařilo vytvořit. Zkontrolujte volné místo v telefonu a zkuste to znovu.',
    pdf: 'PDF se nepodařilo vytvořit. Zkontrolujte volné místo v telefonu a zkuste to znovu.',
    shareSheet: 'Sdílení se nepodařilo otevřít. Zkuste to znovu.',
    unreadableLog:
      'Její deník se nepodařilo načíst, údaje by nebyly úplné. Otevřete upozornění na kartě Dnes.',
  },
};

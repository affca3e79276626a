import type { CzechCatalogue } from '../catalogueTypes';
import type { recovery as source } from '../en/recovery';

export const recovery: CzechCatalogue<typeof source> = {
  title: 'Vaše záznamy',
  bannerMessage: 'Nic se nesmazalo. Podívejte se, co dělat.',
  stillUnreadable: 'Záznamy stále nejde přečíst. Nic se nezměnilo.',
  partial: {
    title: 'Některé záznamy nejde přečíst',
    message: 'V telefonu zůstávají beze změny. Vše ostatní funguje jako obvykle.',
  },
  unreadable: {
    title: 'Záznamy se nepodařilo otevřít',
    message:
      'Nic se nezměnilo ani nesmazalo. Zkontrolujte volné místo v telefonu a zkuste to znovu.',
  },
  newerSchema: {
    title: 'Aktualizujte prosím Foalward',
    message: 'Záznamy uložila novější verze aplikace. Jsou v bezpečí a po aktualizaci se otevřou.',
  },
  export: {
    title: 'Exportovat surová data',
    detail: 'Soubor, ze kterého lze záznamy zkusit opravit',
    failed: 'Data se nepodařilo exportovat. Restartujte telefon a zkuste to znovu.',
  },
  delete: {
    title: 'Smazat nečitelné záznamy',
    confirmTitle: 'Smazat nečitelné záznamy?',
    confirmMessage:
      'Potom už je nepůjde opravit. Pokud je můžete potřebovat, nejdřív exportujte surová data.',
  },
  crash: {
    title: 'Něco se pokazilo',
    message: 'Uložené záznamy jsou v bezpečí a spuštěné časovače běží dál.',
  },
};

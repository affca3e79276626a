import type { CzechCatalogue } from '../catalogueTypes';
import type { calcium as source } from '../en/calcium';

export const calcium: CzechCatalogue<typeof source> = {
  title: 'Vápník v mléce',
  reading: 'Vápník %{ppm} ppm',
  phOnly: 'Zatím bez vápníku · %{ph}',
  outlooks: {
    likely: 'Porod je pravděpodobnější během 24–72 h, třeba už dnes v noci.',
    staleHigh:
      'Tato vysoká hodnota je starší než 3 dny. Dál hlídejte, test zopakujte a poraďte se s veterinářem.',
    otherSigns: 'Jiné příznaky z posledních 3 dnů ukazují na blízký porod. Dál hlídejte.',
    noReading:
      'Od 310. dne testujte každý večer, jakmile jde snadno oddojit pár kapek. Smíchejte 1 díl mléka se 6 díly destilované vody a zapište hodnotu z testu.',
    staleLow: 'Měření je starší než den a o dnešní noci nic neříká. Test zopakujte.',
    unlikely: 'Pod 200 ppm je porod zhruba do jednoho dne od testu nepravděpodobný.',
  },
  unreliable: 'Při placentitidě nebo u dvojčat je test méně spolehlivý. Poraďte se s veterinářem.',
};

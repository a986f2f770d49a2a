import { SAVE_PROMPT_RULES } from '../../data/savePrompts';
import { LANGUAGES } from '../language';
import { hasSaveOrSharePrompt } from './savePrompt';

const PROMPTS = {
  en: [
    'SAVE THIS',
    'Worth saving?',
    'Thanks for sharing!',
    'Save these 3 tips',
    'Send this to a friend',
    'Save 20% and share the news',
    'Like and save',
  ],
  es: [
    'Guárdalo para después',
    'guardatelo',
    'Guarde esta receta',
    'Compártelo',
    '¡Compartid!',
    'Envíaselo a alguien',
  ],
  pt: [
    'Salve para depois',
    'salva esse post',
    'Já salvou?',
    'Compartilhe com alguém',
    'Vale salvá-lo',
    'Manda pra quem precisa',
  ],
  fr: [
    'Enregistrez ce post',
    'enregistre-le',
    'À partager !',
    'Pense à l’enregistrer',
    'Partageons-le',
    'Envoie ça à un ami',
  ],
  de: [
    'Speichere dir das',
    'Speichern Sie den Beitrag',
    'Schon abgespeichert?',
    'Teil das mit Freunden',
    'Gerne teilen',
    'Merk dir den Tipp',
  ],
  it: [
    'Salvalo per dopo',
    'Salvate il post',
    'Lo salvi per dopo',
    'Condividilo',
    'L’hai già condiviso?',
    'Salvatelo!',
  ],
  nl: [
    'Sla dit bericht op',
    'Bewaar deze tip',
    'Vergeet niet op te slaan',
    'Deel dit met een vriend',
    'Delen mag!',
  ],
};

const OTHER_CTAS = {
  en: [
    '',
    'Save 20%',
    'save  up to 15 % today',
    'Save $5',
    'Save an extra €10',
    'Save money',
    'Save the date',
    'Big savings',
    'Buy two and save!',
    'example.com/share',
    '#save @share',
  ],
  es: ['Ahorra un 20%', 'Visita la guardería', 'Guarda la fecha', 'Con compartimento extra'],
  pt: ['Economize 20%', 'Estamos em Salvador', 'Salve a data', 'Salve, galera!'],
  fr: ['Économisez 20 %', 'Écoutez l’enregistrement'],
  de: [
    'Spare 20 %',
    'Teil 2 folgt morgen',
    'Werde Teil des Teams',
    'Jetzt teilnehmen',
    'Alle Teile reduziert',
  ],
  it: ['Risparmia il 20%', 'Salve a tutti', 'Burro e salvia', 'Salvo esaurimento scorte'],
  nl: ['Bespaar 20%', 'Morgen deel 2', 'Neem deel aan de workshop', 'Nu met voordeel'],
};

describe.each(LANGUAGES)('%s', language => {
  test.each([...PROMPTS[language], SAVE_PROMPT_RULES[language].shortestPrompt])(
    '%j is a prompt',
    cta => {
      expect(hasSaveOrSharePrompt(cta, [language])).toBe(true);
    },
  );

  test.each(OTHER_CTAS[language])('%j is no prompt', cta => {
    expect(hasSaveOrSharePrompt(cta, [language])).toBe(false);
  });
});

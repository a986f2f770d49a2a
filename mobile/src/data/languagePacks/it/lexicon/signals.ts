import type { Signals } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

export const signals: Signals = {
  graveWords: splitList(`
venuto a mancare, venuta a mancare, funerale, funerali, lutto, riposa in pace, ^rip, condoglianze,
cordoglio, esequie, decedut*, prematura scomparsa, grande dolore, immenso dolore, triste notizia,
ultimo saluto, non è più tra noi, volato in cielo, volata in cielo, ponte dell'arcobaleno,
ti sia lieve, eutanasia, addormentare per sempre, addormentato per sempre,
addormentata per sempre, occhi per sempre, un cancro, tumore, chemio*, metastasi, linfoma,
leucemia, ictus, in coma, hospice, terapia intensiva, in rianimazione, condizioni gravi, aborto,
suicidio, terremoto, alluvion*, attentato, sfollat*, passato a miglior vita,
passata a miglior vita, salito al cielo, salita al cielo, ci stringiamo al dolore,
ci stringiamo alla famiglia`),
  idioms: splitList(`
non perdere, non perdete*, da non perdere, non mancare, non mancate, non dimenticare,
non dimenticate, non vedo l'ora, non vediamo l'ora, non ci credo, non ci crediamo, mai pensato,
niente paura, non mi stanco, non stanca, è un terremoto, piccolo terremoto, in caso di terremoto,
in caso di alluvione, faccia da funerale`),
  titleCount:
    /^(?:(?:i miei|le mie|i nostri|le nostre|i|le|gli) )?(?:top )?\d+ (?=(?:\S+ )?(?:consigli|trucchi|modi|cose|passi|motivi|segnali|errori|idee|abitudini|esercizi))/i,
  themes: {
    contact: splitList(`
dm, direct, messaggi*, in privato, mail, email, chiama*, scrivi*, scrivete*, contatt*, whatsapp,
link, bio, prenota*, iscriv*, ordina, ordinate, sito, cv, http*, www, com, it`),
    comment: splitList(`
comment*, ditemi, diteci, dimmi, fatemi sapere, fateci sapere, vota*, qui sotto`),
    thanks: splitList(`
grazie, ringrazi*, grata, grato, grati`),
    apology: splitList(`
scus*, dispiace, spiacenti`),
  },
  currencyWords: splitList(`
1 euro, 1 eur, 1 franchi, 1 chf, 1 dollari, 1 centesimi`),
  trendModifiers: splitList(`
ricetta, ricette, idee, consigli, facile, veloce, semplice, migliore, migliori, casa,
principianti, routine, tendenza, tendenze, ispirazione, sfida, giornata, settimana, mondiale,
stagione, cura, guida, primavera, estate, autunno, inverno`),
  ambiguousNicheTerms: splitList(`
arte, artista, artigiano, studio, salone, libro, cucina, forno, bar, casa, giardino, gatto,
cane, bellezza, piante, coach, trucco, bambini`),
};

import type { Signals } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

const NOUN_PHRASE = '([a-zà-ù’]+(?: [a-zà-ù’]+){0,3}?)';
const PHRASE_END =
  '(?=$|[,.!:]| (?:è|sono|quest[oa]|fino|da|dal|solo|per|con|oggi|domani|disponibil[ei]|sabato|domenica|[a-z]+dì)(?: |$)| (?:a )?\\d)';

export const signals: Signals = {
  intents: {
    somber: splitList(`
    è morto, è morta, la morte, è mancato, è mancata, a mancare, ci ha lasciat*, si è spent*,
    scomparsa di, scomparsa del*, funerale, funerali, lutto, riposa in pace, ^rip, in memoria,
    in ricordo di, condoglianze, cuore spezzato, grande dolore, tristezza, triste notizia, tragedia,
    tragic*, cancro, tumore, chemio*, diagnosi, diagnosticat*, aborto, ospedale, ricoverat*,
    operarmi, intervento chirurgico, suicidio, depressione, vittime, terremoto, alluvion*, incendio,
    attentato, la guerra, incidente, motivi familiari, emergenza familiare, ponte dell'arcobaleno,
    perso mio, perso mia, perso il nostro, perso la nostra, ci mancherà, ci mancherai, mi mancherai,
    mi manchi, chiusura definitiva, chiude definitivamente, chiudiamo definitivamente,
    chiudiamo per sempre, chiude per sempre, deciso di chiudere, cessata attività, cessazione,
    ladri, furto, rapina, vandal*`),
    apology: splitList(`
    scusate*, scusiamo, mi scuso, chiedo scusa, chiediamo scusa, dispiace, spiacenti, purtroppo,
    annullat*, annullare, cancellat*, rimandat*, rinviat*, ritardo, ritardi, nostro errore,
    mio errore, colpa nostra, colpa mia, richiamo del, influenza$, l'influenza, febbre, covid,
    malattia, sono malat*, guasto, guasta, blackout, fuori servizio, disagio, disagi, disguido`),
    notice: splitList(`
    chiuso, chiusa, chiusi, chiuse, chiusura, chiudiamo, chiuderemo, chiudo, nuovi orari,
    nuovo orario, orario estivo, orario invernale, orario ridotto, cambio orario,
    aumento dei prezzi, aumento prezzi, prezzi aument*, aumentare i prezzi, alzare i prezzi,
    nuovo listino, nuovi prezzi, ^si prega, ^per favore, ^attenzione, ^avviso, caparra, acconto,
    trasferiamo, trasferisco, trasloc*, nuovo indirizzo, spostat*, esaurit*, sold out, al completo,
    tutto pieno, non accettiamo, non prendo, solo contanti, ferie, maternità, una pausa dai,
    per lavori, niente lezion*, truffa, truffe, profilo falso, hackerat*, ultimo giorno per`),
    setback: splitList(`
    giornata no, giornataccia, giornata difficile, settimana difficile, mese difficile,
    anno difficile, periodo difficile, momento difficile, giornata pesante, settimana pesante,
    brutta giornata, recensione negativa, brutta recensione, burnout, esaust*, stanca, stanco,
    stanchi, sfinit*, ansia, triste, delus*, amarezza, frustra*, arrabbiat*, maleducat*, fallit*,
    fallimento, disastro, rovinat*, andato storto, andata male, peggior*, orribile, infortun*,
    rotto, si è rotta, allagat*, danni, smarrit*, aggredit*, divorzio, bruciat*, rifiutat*,
    ho pianto, piangere, paura, stressat*, licenziat*, ho perso, abbiamo perso, rubat*, copiat*,
    venuto nessuno, presentato nessuno, non si è presentat*, venduto niente, venduto nulla,
    non ce la faccio, mollare tutto, è dura, stata dura, odio`),
    tip: splitList(`
    consiglio, consigli, trucchi, trucchetto, il trucco è, trucco per, ^come, 3 modi, 3 cose,
    3 passi, 3 motivi, 3 segnali, errori, 3 regole, 3 abitudini, 3 esercizi, falso mito, ^lo sapevi,
    ^sapevi, ^lo sapevate, ^mai, ^non mettere, ^non usare, ^non lavare, ^evita*, ^smetti, ^usa,
    ^usate, ^conserva*, ^aggiungi, ^metti, ^lascia, ^annaffia*, ^innaffia*, ^bevi, ^ricordati,
    ^se il tuo, ^se la tua, ^se i tuoi, ^se le tue, bisogna, dovresti, non serve, il segreto,
    ^ricetta, ^ingredienti, ^per evitare, ^per conservare, ^tutorial`),
    openTopic: splitList(`
    ^come, ^perché, ^consigli, ^i miei consigli, ^trucchi, ^i benefici, ^benefici, ^i vantaggi,
    ^l'importanza, ^differenza tra, ^la differenza tra, ^cosa fare, ^cosa vedere, ^guida a*,
    ^gli errori, ^errori, ^cosa ho imparato, 3 consigli, 3 trucchi, 3 modi, 3 cose, 3 passi,
    3 motivi, 3 segnali, 3 errori, 3 idee, 3 abitudini, 3 esercizi, ^top 5`),
    giveaway: splitList(`
    giveaway, ^concorso, ^contest, in palio, ^vinci, per vincere, puoi vincere, estrazione il,
    sorteggio, lotteria`),
    hiring: splitList(`
    assumiamo, cercasi, cerchiamo un, cerchiamo una, cerchiamo personale, cerchiamo camerier*,
    cerchiamo barist*, cerchiamo commess*, cerchiamo apprendist*, stiamo cercando un*,
    offerta di lavoro, posizione aperta, cv, curriculum, lavora con noi, candidatur*`),
    milestone: splitList(`
    anniversario, traguardo, 1 follower*, 1k follower*, 1 mila follower*, 1 iscritti, compie 1,
    compiamo, festeggiamo 1, 1 anni di attività, 1 anno di attività, un anno di attività,
    oggi 1 anni, anni fa oggi, nostro compleanno, abbiamo vinto, ho vinto, premiat*, medaglia,
    finalist*, laureat*, diplomat*, superato l'esame, prima maratona, prima mezza, record personale,
    firmato il contratto`),
    introduction: splitList(`
    benvenuto a, benvenuta a, ^benvenuta, ^benvenuto, nel team, nel nostro team, in squadra,
    nuova collega, nuovo collega, nuova collaboratrice, nuovo collaboratore, nuova apprendista,
    nuovo apprendista, ^lei è, ^lui è`),
    wishes: splitList(`
    ^buon natale, ^buona pasqua, ^buon anno, ^felice anno, ^buone feste, ^buona festa,
    ^buon ferragosto, ^buon weekend, ^buon fine settimana, ^buona domenica, ^buon lunedì,
    ^buon venerdì, ^buon sabato, ^buona settimana, ^buon inizio, ^buone vacanze, ^buon san, ^buon 1,
    ^auguri, ^tanti auguri, auguriamo, vi auguro, ^buongiorno$, ^buongiorno a tutti$`),
    thanks: splitList(`
    ^grazie a tutt*, ^grazie a chi, ^grazie a voi, ^grazie per, ^grazie di, ^grazie mille,
    ^grazie davvero, ^grazie infinite, ^grazie$, ^un grazie, enorme grazie, ^mille grazie,
    ^ringrazi*`),
    offer: splitList(`
    sconto, sconti, scontat*, % su*, promo, promozione, saldi, metà prezzo, svendita, svuota tutto,
    fuori tutto, in offerta, ^offerta, offerta lancio, con il codice, col codice, 2x1, paghi 1,
    omaggio, in regalo, happy hour, spedizione gratuita, spedizione gratis, consegna gratuita,
    prova gratuita, lezione gratuita, lezione gratis, invece di 1, anziché 1, black friday`),
    booking: splitList(`
    posti liberi, posto libero, posti disponibili, ultimi posti, ultimi 1 posti, ancora 1 posti,
    disponibilità per, disdetta, liberato un, liberati, prenotazioni aperte, aperte le prenotazioni,
    iscrizioni aperte, aperte le iscrizioni, agenda aperta, ordini aperti, commissioni aperte,
    tavoli liberi, ultimi tavoli, mini sessioni, slot`),
    event: splitList(`
    workshop, laboratorio, masterclass, webinar, evento, pop up, mercatino, mercatini, al mercato,
    fiera, sagra, festival, open day, open house, porte aperte, concerto, serata, degustazione,
    aperitivo, cena con, festa, ritiro yoga, mostra, inaugurazione, firmacopie, presentazione,
    incontro con, gruppo di lettura, corso di, lezione di, dal vivo, diretta, dj set, karaoke,
    seminario, stand`),
    launch: splitList(`
    ^nuovo, ^nuova, ^nuovi, ^nuove, novità, nostro nuovo, nostra nuova, mio nuovo, mia nuova,
    nuova collezione, nuovo menu, lancio, lanciamo, finalmente disponibil*, ora disponibil*,
    di nuovo disponibil*, è tornat*, sono tornati, sono tornate, ^torna, ^tornano, è arrivat*,
    sono arrivati, sono arrivate, ^arrivat*, in arrivo, nuovi arrivi, riassort*, preordin*,
    è online, apriamo, nuova apertura, esce il, ^da oggi`),
    product: splitList(`
    in vendita, vendesi, vendo, affittasi, disponibile in, disponibili in, buono regalo,
    buoni regalo, gift card, su ordinazione, su prenotazione, su etsy, offriamo, proponiamo,
    consegniamo, piatto del giorno, menu del giorno`),
    showcase: splitList(`
    prima e dopo, trasformazione, restyling, cambio look, finalmente finit*, appena finit*,
    ho finito, realizzat*, per una cliente, per un cliente, ultima creazione, ultimo lavoro,
    su commissione, ^venduto, ^venduta, lavoro finito`),
    behindTheScenes: splitList(`
    dietro le quinte, backstage, work in progress, in lavorazione, giornata tipo, sto lavorando,
    stiamo lavorando, sto preparando, stiamo preparando, sto provando, stiamo provando,
    ^preparazione, ^preparativi, ^prove di, sveglia alle, in piedi dalle, si impasta, come nasce`),
  },
  idioms: splitList(`
    non perdere, non perdete*, da non perdere, non mancare, non mancate, non dimenticare,
    non dimenticate, non vedo l'ora, non vediamo l'ora, non ci credo, non ci crediamo, mai pensato,
    occhi chiusi, morto dal ridere, morta dal ridere, la morte sua, lievito è morto, pianta è morta,
    niente paura, senza paura, senza ansia, non mi stanco, non stanca, pianto di gioia,
    perso la testa, perso il conto`),
  pastMarkers: splitList(`
    ieri, scorso, scorsa, anni fa, anno fa, mesi fa, giorni fa, era, ero, erano, avevo, aveva,
    è stato, è stata, mi ha, mi hanno, ci ha, ho fatto, ho avuto, ho visto, ho ricevuto, ho provato,
    ho passato, ho lasciato, ho iniziato, ho dimenticato, ho trovato, ho imparato, ho deciso,
    ho capito, ho corso, abbiamo fatto, abbiamo passato, abbiamo provato, sono andat*, siamo andat*,
    è venut*, è entrat*, che serata`),
  titleCount: /^(?:(?:i miei|le mie|i nostri|le nostre|i|le|gli) )?(?:top )?\d+ /i,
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
  topicPatterns: [
    new RegExp(
      `^(?:è|sono) (?:finalmente )?(?:tornat|arrivat)[oaie] (?=(?:il|lo|la|i|gli|le) )${NOUN_PHRASE}${PHRASE_END}`,
      'i',
    ),
    /^((?:laboratorio|corso|workshop|degustazione) di [a-zà-ù]+)/i,
  ],
  trendModifiers: splitList(`
    ricetta, ricette, idee, consigli, facile, veloce, semplice, migliore, migliori, casa,
    principianti, routine, tendenza, tendenze, ispirazione, sfida, giornata, settimana, mondiale,
    stagione, cura, guida, primavera, estate, autunno, inverno`),
  ambiguousNicheTerms: splitList(`
    arte, artista, artigiano, studio, salone, libro, cucina, forno, bar, casa, giardino, gatto,
    cane, bellezza, piante, coach, trucco`),
};

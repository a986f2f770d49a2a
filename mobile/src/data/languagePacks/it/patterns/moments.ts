import { parseCategory } from '../../parseCategory';

export const momentPatterns = {
  milestone: parseCategory(`
hook: Si festeggia
hook: Che soddisfazione
hook: Che traguardo
hook: A scriverlo fa effetto
hook: Momento orgoglio
hook: ~Ancora non ci <credo|crediamo>
engage: Chi festeggia con <me|noi>?
remark: Chi festeggia con <me|noi>?
remark: E adesso, avanti così.
save: [Salva|Salvate] il post come ricordo di questo traguardo.
share: [Mandalo|Mandatelo] a chi c’era dall’inizio.
share: [Condividi|Condividete] e [festeggia|festeggiate] con <me|noi>.
fallbackTag: traguardi`),

  clientWin: parseCategory(`
hook: Qui ci vuole un applauso
hook: Che soddisfazione
hook: Momento orgoglio
hook: Questo ripaga di tutto
hook: Da festeggiare
engage: Facciamo partire un applauso nei commenti?
remark: Un applauso nei commenti ci sta tutto.
save: [Salva|Salvate] il post per quando serve una spinta.
share: [Mandalo|Mandatelo] a chi ha bisogno di una spinta.`),

  thanks: parseCategory(`
hook: Di cuore
hook: Non è scontato
hook: Va detto
hook: Un grazie ci sta tutto
hook: Poche parole, ma sentite
story: Per <me|noi> vuol dire tanto.
remark: Per <me|noi> vuol dire davvero tanto.
share: [Mandalo|Mandatelo] a chi merita questo grazie.
fallbackTag: grazie
fallbackTag: gratitudine`),

  introduction: parseCategory(`
hook: Facciamo le presentazioni
hook: Facciamo conoscenza?
hook: Momento presentazioni
hook: Per chi arriva adesso
hook: Due righe per conoscerci
engage: Chi lascia un saluto nei commenti?
remark: Un saluto nei commenti fa sempre piacere.
share: [Mandalo|Mandatelo] a chi ancora non <mi|ci> conosce.
fallbackTag: presentazioni`),

  touching: parseCategory(`
hook: Che emozione
hook: Certi momenti restano
hook: Da pelle d’oca
hook: Cose che non hanno prezzo
hook: Una piccola grande storia
engage: [Hai|Avete] anche [tu|voi] una storia così?
remark: Certe cose non si dimenticano.
save: Da salvare per i giorni no.
share: [Mandalo|Mandatelo] a chi ama le belle storie.
fallbackTag: emozioni`),

  showcase: parseCategory(`
hook: Ecco il risultato
hook: Che soddisfazione
hook: Da guardare da vicino
hook: Meritava un post
hook: Ecco qua
hook: ~[Guarda|Guardate] un po’ qui
engage: Che ne [pensi|pensate]?
engage: Che [te|ve] ne pare?
soft_sell: [Hai|Avete] in mente qualcosa di simile? [Scrivi|Scrivete]<mi|ci>.
teach: Curiosità su questo lavoro? <Rispondo|Rispondiamo> nei commenti.
remark: Che [te|ve] ne pare?
save: [Salva|Salvate] il post come ispirazione.
share: [Manda|Mandate] questo post a {audience}.
share: [Mandalo|Mandatelo] a chi cerca ispirazione.`),

  behindTheScenes: parseCategory(`
hook: Dietro le quinte
hook: Quello che non si vede
hook: Lavori in corso
hook: Cosa c’è dietro
hook: Visto da vicino
engage: Che ne [pensi|pensate]?
engage: [Ti|Vi] <leggo|leggiamo> nei commenti.
teach: Curiosità? <Rispondo|Rispondiamo> nei commenti.
remark: Lo [immaginavi|immaginavate] così?
save: [Salva|Salvate] il post se [ti|vi] piacciono i retroscena.
share: [Manda|Mandate] questo post a {audience}.
share: [Mandalo|Mandatelo] a chi ama i retroscena.
fallbackTag: dietrolequinte`),

  funny: parseCategory(`
hook: Storia vera
hook: Qui non ci si annoia mai
hook: Questa mancava
hook: Meglio riderci su
hook: Tutto normale
hook: Scene di ordinaria follia
engage: [Di<mmi|cci>|Dite<mi|ci>] che non capita solo a <me|noi>.
engage: Chi offre di più?
remark: [Di<mmi|cci>|Dite<mi|ci>] che non capita solo a <me|noi>.
remark: Non <aggiungo|aggiungiamo> altro.
save: Da salvare per quando serve una risata.
share: [Manda|Mandate] questo post a {audience}: capirà.
share: [Mandalo|Mandatelo] a chi ha bisogno di una risata.
fallbackTag: ironia
fallbackTag: cosechecapitano`),

  diary: parseCategory(`
hook: Piccole cose
hook: Pagina di diario
hook: Un po’ di vita vera
hook: Momenti così
hook: Cartolina da qui
engage: E [tu|voi] cosa <mi|ci> [racconti|raccontate]?
remark: E [tu|voi] cosa <mi|ci> [racconti|raccontate]?
save: [Salva|Salvate] il post se [ti|vi] ha messo di buonumore.
share: [Manda|Mandate] questo post a {audience}.
share: [Mandalo|Mandatelo] a chi ama le piccole cose.`),

  wishes: parseCategory(`
hook: Di cuore
hook: Con affetto
hook: È tempo di auguri
hook: Un pensiero speciale
hook: Gli auguri non potevano mancare
hook: Poche parole, ma sentite
engage: Nei commenti c’è posto anche per i [tuoi|vostri] auguri.
remark: Un abbraccio.
share: [Giralo|Giratelo] a chi [vuoi|volete] bene.
fallbackTag: auguri`),

  work: parseCategory(`
hook: Visto da vicino
hook: Ecco qua
hook: [Ti|Vi] <faccio|facciamo> vedere una cosa
hook: Ecco a cosa <mi dedico|ci dedichiamo>
engage: Che ne [pensi|pensate]?
remark: Che [te|ve] ne pare?
save: [Salva|Salvate] il post se [ti|vi] ispira.
share: [Manda|Mandate] questo post a {audience}.
share: [Mandalo|Mandatelo] a chi ama le cose fatte bene.
fallbackTag: dietrolequinte
fallbackTag: passione
fallbackTag: dettagli`),

  goodNews: parseCategory(`
hook: Che bello
hook: Cose che fanno bene
hook: Un motivo per sorridere
hook: Le cose belle vanno dette
remark: Sono cose che fanno bene.
save: [Salva|Salvate] il post per quando serve un sorriso.
share: [Mandalo|Mandatelo] a chi ha voglia di una cosa bella.
fallbackTag: cosebelle
fallbackTag: bellenotizie
fallbackTag: soddisfazioni`),

  moment: parseCategory(`
hook: Meritava un post
hook: Succede anche questo
hook: Scene di vita vera
hook: Momenti così
hook: Da ricordare
engage: E [tu|voi] cosa <mi|ci> [racconti|raccontate]?
remark: E [tu|voi] cosa <mi|ci> [racconti|raccontate]?
save: [Salva|Salvate] il post se [ti|vi] ha strappato un sorriso.
share: [Manda|Mandate] questo post a {audience}.
share: [Mandalo|Mandatelo] a chi ha bisogno di un sorriso.
fallbackTag: momenti
fallbackTag: vitaquotidiana
fallbackTag: piccolecose`),
};

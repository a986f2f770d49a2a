import { parseCategory } from '../../parseCategory';

export const momentPatterns = {
  milestone: parseCategory(`
hook: C’è qualcosa da festeggiare
hook: Un traguardo che vale tanto
hook: A scriverlo fa un certo effetto
hook: Che soddisfazione
hook: Un passo dopo l’altro, ecco<mi|ci> qui
hook: Un pizzico di orgoglio ci sta
hook: ~Ancora non ci <credo|crediamo>
engage: Chi festeggia con <me|noi>?
remark: Che bello poterlo dire.
remark: E adesso, avanti così.
share: [Condividi|Condividete] e [festeggia|festeggiate] con <me|noi>.
share: Le belle notizie vanno condivise.`),

  clientWin: parseCategory(`
hook: Qui ci vuole un applauso
hook: Queste sì che sono soddisfazioni
hook: Una conquista da festeggiare
hook: Momenti così ripagano di tutto
hook: Un pizzico di orgoglio ci sta
hook: Certi traguardi vanno raccontati
hook: ~Momento orgoglio
engage: Facciamo partire un applauso nei commenti?
remark: Che soddisfazione.
share: Le belle notizie vanno condivise.
share: [Condividi|Condividete] e [festeggia|festeggiate] con <me|noi>.`),

  thanks: parseCategory(`
hook: Certe cose vanno dette
hook: Non è affatto scontato
hook: Dal profondo del cuore
hook: Un grazie ci sta tutto
hook: Con tanta gratitudine
hook: Poche parole, ma sentite
story: Per <me|noi> vuol dire tanto.
remark: Per <me|noi> vuol dire davvero tanto.
share: [Condividilo|Condividetelo], così il grazie arriva lontano.
share: Un grazie da condividere.`),

  introduction: parseCategory(`
hook: È il momento delle presentazioni
hook: Facciamo le presentazioni
hook: Facciamo conoscenza?
hook: Una presentazione come si deve
hook: Mancavano solo le presentazioni
engage: Chi lascia un saluto nei commenti?
remark: Un saluto nei commenti fa sempre piacere.
share: Una condivisione fa sempre piacere.`),

  touching: parseCategory(`
hook: Certi momenti restano
hook: Una piccola storia a cui <tengo|teniamo>
hook: Ci <sto|stiamo> ancora pensando
hook: Ci sono cose che non hanno prezzo
hook: Di quelle storie che fanno bene
hook: Una piccola grande storia
hook: Sono queste le cose che contano
hook: Di quelle cose che non si dimenticano
engage: [Hai|Avete] anche [tu|voi] una storia così?
remark: Sono cose che rimangono.
share: [Mandalo|Mandatelo] a chi ama le belle storie.
share: Le belle storie vanno condivise.`),

  showcase: parseCategory(`
hook: Ed ecco il risultato
hook: <Dovevo|Dovevamo> proprio [fartelo|farvelo] vedere
hook: Un lavoro che dà soddisfazione
hook: Da guardare da vicino
hook: Merita un post tutto suo
hook: Il bello è vedere il risultato
hook: ~[Guarda|Guardate] un po’ qui
engage: Che ne [pensi|pensate]?
engage: Che [te|ve] ne pare?
soft_sell: [Hai|Avete] in mente qualcosa di simile? [Scrivi|Scrivete]<mi|ci>.
teach: Curiosità su questo lavoro? <Rispondo|Rispondiamo> nei commenti.
remark: Sono soddisfazioni.
save: [Salva|Salvate] il post come ispirazione.
share: Se [ti|vi] piace, [condividi|condividete] il post.`),

  behindTheScenes: parseCategory(`
hook: Un’occhiata dietro le quinte
hook: Quello che di solito non si vede
hook: Intanto, dietro le quinte
hook: Ecco cosa c’è dietro
hook: Il lavoro visto da vicino
hook: [Ti|Vi] <porto|portiamo> dietro le quinte
engage: Che ne [pensi|pensate]?
engage: [Ti|Vi] <leggo|leggiamo> nei commenti.
teach: Curiosità? <Rispondo|Rispondiamo> nei commenti.
remark: Anche questo fa parte del lavoro.
save: [Salva|Salvate] il post se [ti|vi] piacciono i retroscena.
share: [Mandalo|Mandatelo] a chi ama i retroscena.
share: [Giralo|Giratelo] a una persona curiosa.`),

  funny: parseCategory(`
hook: Qui non ci si annoia mai
hook: Tratto da una storia vera
hook: Meglio riderci su
hook: Scene di ordinaria follia
hook: Questa <dovevo|dovevamo> raccontarla
hook: Sembra una barzelletta, e invece
hook: Ordinaria amministrazione, più o meno
hook: ~Sì, è tutto vero
hook: ~Questa mancava
engage: È mai capitato anche a [te|voi] qualcosa del genere?
engage: Chi ha una storia che batte questa?
remark: Non <aggiungo|aggiungiamo> altro.
remark: Ogni commento è superfluo.
save: Da salvare per quando serve una risata.
share: [Mandalo|Mandatelo] a chi ha bisogno di una risata.
share: [Giralo|Giratelo] a chi può capire.`),

  diary: parseCategory(`
hook: Una pagina di diario
hook: Un piccolo momento da ricordare
hook: Cose semplici che vale la pena raccontare
hook: Un pezzetto di vita
hook: Appunti di vita vera
hook: Una cartolina per [te|voi]
engage: E [tu|voi] cosa <mi|ci> [racconti|raccontate]?
remark: A volte basta poco.
share: Una condivisione fa sempre piacere.`),

  wishes: parseCategory(`
hook: Un pensiero che viene dal cuore
hook: Gli auguri non potevano mancare
hook: <Passo|Passiamo> di qui per un augurio
hook: Con tutto il <mio|nostro> affetto
hook: Un augurio sincero
hook: Poche parole, ma sentite
hook: È il momento degli auguri
hook: Ci <tenevo|tenevamo> a dirlo
hook: Un piccolo pensiero
hook: Due righe, di cuore
hook: Un augurio fa sempre piacere
hook: Prima di tutto, gli auguri
engage: Nei commenti c’è posto anche per i [tuoi|vostri] auguri.
remark: Un abbraccio.
share: [Giralo|Giratelo] a chi [vuoi|volete] bene.`),

  work: parseCategory(`
hook: Ecco a cosa <mi dedico|ci dedichiamo>
hook: Uno sguardo al <mio|nostro> lavoro
hook: Il lavoro visto da vicino
hook: [Ti|Vi] <faccio|facciamo> vedere una cosa
engage: Che ne [pensi|pensate]?
remark: Dietro c’è tanta cura.
save: [Salva|Salvate] il post se [ti|vi] ispira.
share: [Mandalo|Mandatelo] a chi apprezzerebbe.`),

  goodNews: parseCategory(`
hook: Una cosa bella da raccontare
hook: Di quelle cose che fanno bene
hook: Un buon motivo per sorridere
hook: Le cose belle vanno dette
remark: Sono cose che fanno bene.
share: Le cose belle vanno condivise.`),

  moment: parseCategory(`
hook: Non <potevo|potevamo> tenerlo per <me|noi>
hook: Scene di vita vera
hook: Succede anche questo
hook: Non ci sono due giornate uguali
hook: Piccole cronache quotidiane
hook: Un pezzetto del <mio|nostro> mondo
hook: Un momento da ricordare
hook: Intanto, da queste parti
hook: Una pagina di diario
hook: Tratto da una storia vera
hook: Una piccola storia per [te|voi]
hook: Le ultime da queste parti
engage: [Ti|Vi] è mai successo qualcosa di simile?
remark: Ogni giorno ha la sua storia.
share: Se [ti|vi] ha strappato un sorriso, [condividilo|condividetelo].
share: I sorrisi vanno condivisi.`),
};

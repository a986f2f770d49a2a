import { parseCategory } from '../../parseCategory';

export const conversationPatterns = {
  reflection: parseCategory(`
hook: Pensiero ad alta voce
hook: Ci <penso|pensiamo> da un po’
hook: A cuore aperto
hook: Detto tra noi
hook: Momento sincerità
engage: [Ti ci ritrovi|Vi ci ritrovate]?
engage: Capita anche a [te|voi]?
remark: Capita anche a [te|voi]?
remark: Forse [conosci|conoscete] la sensazione.
save: Da salvare e rileggere ogni tanto.
share: [Condividilo|Condividetelo] con chi può capire.
share: [Mandalo|Mandatelo] a chi ha bisogno di leggerlo.`),

  opinion: parseCategory(`
hook: Diciamolo
hook: <Io la vedo|Noi la vediamo> così
hook: Senza giri di parole
hook: <Dico la mia|Diciamo la nostra>
hook: Non tutti saranno d’accordo
engage: [Sei|Siete] d’accordo?
engage: [Tu|Voi] come la [vedi|vedete]?
remark: [Tu|Voi] come la [vedi|vedete]?
save: Da salvare per la prossima discussione.
share: [Mandalo|Mandatelo] a chi la pensa come [te|voi].`),

  review: parseCategory(`
hook: Parere sincero
hook: Il verdetto
hook: Recensione lampo
hook: Impressioni a caldo
hook: Per chi se lo chiedeva
engage: [Tu|Voi] che ne [pensi|pensate]?
remark: [Tu|Voi] che ne [pensi|pensate]?
remark: <Aspetto|Aspettiamo> di sapere la [tua|vostra].
save: Da salvare per quando serve un parere.
share: [Giralo|Giratelo] a chi cercava un parere.
fallbackTag: recensione`),

  tip: parseCategory(`
hook: Fa la differenza
hook: Meglio saperlo
hook: Da tenere a mente
hook: Vale la pena ricordarlo
hook: Una dritta
engage: [Tu|Voi] come [fai|fate]?
engage: Ci [avevi|avevate] già pensato?
remark: Ci [avevi|avevate] mai pensato?
remark: Sembra un dettaglio, ma conta.
save: [Salva|Salvate] il consiglio per la prossima volta.
share: Da condividere con {audience}.
share: Da condividere con chi ha bisogno di saperlo.`),

  fact: parseCategory(`
hook: Non tutti lo sanno
hook: Per i più curiosi
hook: Buono a sapersi
hook: Facciamo chiarezza
hook: Per chi se l’è sempre chiesto
engage: Per [te|voi] è una novità?
remark: Per [te|voi] è una novità?
save: Da salvare per non dimenticarlo.
share: Da condividere con {audience}.
share: [Mandalo|Mandatelo] a chi ama le curiosità.
fallbackTag: curiosita
fallbackTag: losapevi`),

  recipe: parseCategory(`
hook: Da provare a casa
hook: Ricetta da segnare
hook: Da fare e rifare
hook: Grembiule e via
hook: Carta e penna
engage: Chi la prova?
remark: Poi <voglio|vogliamo> sapere com’è andata.
save: [Salva|Salvate] la ricetta per averla sottomano.
share: [Manda|Mandate] questa ricetta a chi cucina per [te|voi].
fallbackTag: ricette
fallbackTag: fattoincasa`),

  warning: parseCategory(`
hook: Attenzione
hook: Meglio saperlo prima
hook: Da non sottovalutare
hook: Occhio
hook: Da tenere a mente
remark: Meglio saperlo prima che dopo.
save: Da salvare per non dimenticarlo.
share: [Mandalo|Mandatelo] a chi deve saperlo.
fallbackTag: attenzione`),

  caseStudy: parseCategory(`
hook: Un caso concreto
hook: Com’è andata
hook: Dalla teoria alla pratica
hook: Parlano i fatti
hook: Visto sul campo
engage: [Hai|Avete] mai provato qualcosa di simile?
soft_sell: [Vuoi|Volete] capire cosa può funzionare per [te|voi]? [Scrivi|Scrivete]<mi|ci>.
remark: [Hai|Avete] mai provato qualcosa di simile?
save: Da salvare come spunto.
share: [Mandalo|Mandatelo] a chi ha lo stesso problema.`),

  poll: parseCategory(`
hook: Sondaggio al volo
hook: Mettiamola ai voti
hook: Scelta difficile
hook: Tocca a [te|voi]
hook: <Mi|Ci> serve un parere
engage: [Ti|Vi] <leggo|leggiamo> nei commenti.
remark: [Ti|Vi] <leggo|leggiamo> nei commenti.
save: [Salva|Salvate] il post per vedere come va a finire.
share: [Gira|Girate] questo sondaggio a {audience}.
share: [Mandalo|Mandatelo] a chi voterebbe il contrario.
fallbackTag: sondaggio`),

  adviceRequest: parseCategory(`
hook: <Mi|Ci> serve un consiglio
hook: <Chiedo|Chiediamo> a [te|voi]
hook: <Mi|Ci> [dai|date] una mano?
hook: Si accettano consigli
hook: Chi se ne intende?
engage: [Ti|Vi] <leggo|leggiamo> nei commenti.
remark: Ogni idea è benvenuta nei commenti.
save: [Salva|Salvate] il post per ritrovare le risposte.
share: [Mandalo|Mandatelo] a chi se ne intende.
fallbackTag: consigli`),

  question: parseCategory(`
hook: [Togli|Togliete]<mi|ci> una curiosità
hook: Parliamone
hook: Tocca a [te|voi]
hook: Sentiamo un po’
hook: <Me lo chiedo|Ce lo chiediamo> da un po’
hook: ~Solo risposte sincere
engage: [Ti|Vi] <leggo|leggiamo> nei commenti.
remark: [Ti|Vi] <leggo|leggiamo> nei commenti.
remark: [Racconta|Raccontate]<melo|celo> qui sotto.
save: [Salva|Salvate] il post per leggere le altre risposte.
share: [Gira|Girate] questa domanda a {audience}.
share: [Gira|Girate] questa domanda a chi può dire la sua.`),

  quiz: parseCategory(`
hook: Chi indovina?
hook: Facciamo un gioco
hook: Momento quiz
hook: Chi ci arriva per primo?
hook: Piccola sfida
hook: ~Vietato barare
engage: <Aspetto|Aspettiamo> le risposte nei commenti.
remark: <Aspetto|Aspettiamo> le risposte nei commenti.
save: [Salva|Salvate] il post per scoprire chi indovina.
share: [Manda|Mandate] questo post a {audience} e [vedi|vedete] se indovina.
share: [Condividilo|Condividetelo] e [sfida|sfidate] gli amici.
fallbackTag: quiz
fallbackTag: indovinello`),

  openTopic: parseCategory(`
hook: Parliamone
hook: Qualche dubbio?
hook: Spazio alle domande
hook: Da dove cominciamo?
hook: C’è tanto da dire
hook: [Ti|Vi] incuriosisce?
remark: Cosa [vorresti|vorreste] sapere? [Ti|Vi] <rispondo|rispondiamo> nei commenti.
remark: Qual è il [tuo|vostro] dubbio più grande?
save: [Salva|Salvate] il post per ritrovarlo quando serve.
share: [Manda|Mandate] questo post a {audience}.
share: [Mandalo|Mandatelo] a chi se lo chiede da tempo.`),

  topic: parseCategory(`
hook: Meritava un post
hook: In primo piano
hook: Parliamone
hook: Oggi tocca a questo
hook: Sotto i riflettori
engage: Qual è la [tua|vostra] esperienza?
soft_sell: [Ti|Vi] è venuta voglia?
teach: Cosa [vorresti|vorreste] sapere? <Rispondo|Rispondiamo> nei commenti.
remark: [Racconta|Raccontate] la [tua|vostra] nei commenti.
save: [Salva|Salvate] il post per ritrovarlo al volo.
share: [Manda|Mandate] questo post a {audience}.
share: [Mandalo|Mandatelo] a chi ha la stessa passione.`),

  thought: parseCategory(`
hook: Detto tra noi
hook: Sinceramente
hook: Senza filtri
hook: La <butto|buttiamo> lì
hook: Pensiero ad alta voce
hook: Va detto
engage: [Tu|Voi] che ne [pensi|pensate]?
remark: [Tu|Voi] che ne [pensi|pensate]?
remark: <Aspetto|Aspettiamo> di sapere la [tua|vostra].
save: Da salvare e rileggere con calma.
share: [Mandalo|Mandatelo] a chi ci si ritroverà.
fallbackTag: riflessioni
fallbackTag: pensieri
fallbackTag: puntidivista`),

  advice: parseCategory(`
hook: Buono a sapersi
hook: Può tornare utile
hook: In parole semplici
hook: Fa la differenza
hook: Da ricordare
hook: I dettagli contano
engage: Che ne [pensi|pensate]?
remark: Lo [sapevi|sapevate] già?
remark: Per dubbi e domande ci sono i commenti.
save: [Salva|Salvate] il post per ritrovarlo quando serve.
share: Da condividere con {audience}.
share: Da condividere con chi ancora non lo sa.
fallbackTag: consigli
fallbackTag: consigliutili
fallbackTag: buonoasapersi`),

  request: parseCategory(`
hook: Parliamone
hook: A [te|voi] la parola
hook: Sentiamo un po’
hook: Lo <chiedo|chiediamo> a [te|voi]
hook: Chi rompe il ghiaccio?
hook: [Togli|Togliete]<mi|ci> una curiosità
engage: [Ti|Vi] <leggo|leggiamo> nei commenti.
remark: [Ti|Vi] <leggo|leggiamo> nei commenti.
save: [Salva|Salvate] il post per leggere le altre risposte.
share: [Manda|Mandate] questo post a {audience}.
share: [Gira|Girate] questa domanda a chi può dire la sua.
fallbackTag: domande
fallbackTag: opinioni
fallbackTag: parliamone`),

  everyday: parseCategory(`
hook: [Senti|Sentite] qua
hook: Detto tra noi
hook: <Ci tenevo|Ci tenevamo> a dirlo
hook: Lo <dico|diciamo> a [te|voi]
hook: In poche parole
hook: Meritava un post
hook: Due parole tra noi
hook: Per chi <mi|ci> segue
hook: Va detto
hook: Senza giri di parole
hook: Per la cronaca
hook: Ultime da qui
engage: [Ti|Vi] <leggo|leggiamo> nei commenti.
remark: [Ti|Vi] <leggo|leggiamo> nei commenti.
save: [Salva|Salvate] il post per ritrovarlo al volo.
share: [Manda|Mandate] questo post a {audience}.
share: [Mandalo|Mandatelo] a chi [ti|vi] è venuto in mente.`),

  any: parseCategory(`
hook: <Ci tenevo|Ci tenevamo> a dirlo
hook: Detto tra noi
hook: [Senti|Sentite] qua
hook: Due righe per [te|voi]
hook: Senza giri di parole
hook: Lo <dico|diciamo> a [te|voi]
hook: Va detto
hook: In poche parole
hook: Per chi <mi|ci> segue
hook: Per chi passa di qui
hook: In breve
hook: Ultime da qui
remark: [Ti|Vi] <leggo|leggiamo> nei commenti.
save: [Salva|Salvate] il post per ritrovarlo.
share: [Mandalo|Mandatelo] a chi [ti|vi] è venuto in mente.`),
};

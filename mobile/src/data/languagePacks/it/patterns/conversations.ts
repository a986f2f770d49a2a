import { parseCategory } from '../../parseCategory';

export const conversationPatterns = {
  reflection: parseCategory(`
hook: Ci <penso|pensiamo> da un po’
hook: Un pensiero ad alta voce
hook: Un momento di sincerità
hook: Due righe a cuore aperto
hook: Stavolta <vado|andiamo> sul personale
engage: [Ti ci ritrovi|Vi ci ritrovate]?
engage: Capita anche a [te|voi]?
remark: Forse [conosci|conoscete] la sensazione.
save: Da salvare e rileggere ogni tanto.
share: [Condividilo|Condividetelo] con chi può capire.
share: [Mandalo|Mandatelo] a chi ha bisogno di leggerlo.`),

  opinion: parseCategory(`
hook: Qualcuno doveva pur dirlo
hook: <Io la vedo|Noi la vediamo> così
hook: Senza giri di parole
hook: <Dico la mia|Diciamo la nostra>
hook: Non tutti saranno d’accordo
engage: [Sei|Siete] d’accordo?
engage: [Tu|Voi] come la [vedi|vedete]?
remark: Almeno, questo è il <mio|nostro> parere.
save: Da salvare per la prossima discussione.
share: [Condividi|Condividete] se [sei|siete] d’accordo.`),

  review: parseCategory(`
hook: Il <mio|nostro> parere sincero
hook: Ecco il verdetto
hook: [Ti|Vi] <dico|diciamo> cosa ne <penso|pensiamo>
hook: Una recensione in due righe
hook: Per chi se lo stesse chiedendo
engage: [Tu|Voi] che ne [pensi|pensate]?
remark: <Aspetto|Aspettiamo> di sapere la [tua|vostra].
save: Da salvare per quando serve un parere.
share: [Giralo|Giratelo] a chi cercava un parere.`),

  tip: parseCategory(`
hook: Da segnare
hook: Piccole cose che fanno la differenza
hook: Da tenere a mente
hook: A volte basta un piccolo accorgimento
hook: Può tornare utile
hook: Da mettere subito in pratica
hook: Non sempre ci si pensa
engage: [Aggiungeresti|Aggiungereste] qualcosa?
engage: Ci [avevi|avevate] già pensato?
soft_sell: Per un consiglio su misura, [scrivi|scrivete]<mi|ci>.
remark: Sembra poco, ma la differenza si nota.
remark: Vale la pena provare.
save: Da salvare per quando servirà.
save: Da salvare e tenere a portata di mano.
share: [Mandalo|Mandatelo] a chi può servire.
share: I buoni consigli si condividono.`),

  fact: parseCategory(`
hook: Buono a sapersi
hook: Forse non tutti lo sanno
hook: Lo [sapevi|sapevate]?
hook: Facciamo chiarezza
hook: Per chi se l’è sempre chiesto
engage: Per [te|voi] è una novità?
remark: Non si finisce mai di imparare.
save: Da salvare per non dimenticarlo.
share: Da condividere con chi ancora non lo sa.`),

  recipe: parseCategory(`
hook: Da provare a casa
hook: Una ricetta da tenere da parte
hook: Ecco come si prepara
hook: Un’idea in più per il ricettario
hook: Carta e penna, c’è la ricetta
hook: Da fare e rifare
engage: Chi la prova?
remark: Poi <voglio|vogliamo> sapere com’è andata.
save: [Salva|Salvate] la ricetta per averla sottomano.
share: [Mandala|Mandatela] a chi la proverebbe subito.`),

  warning: parseCategory(`
hook: Meglio saperlo prima
hook: Un dettaglio che sfugge facilmente
hook: Da tenere a mente
hook: Vale la pena farci caso
hook: Ricordarlo non fa mai male
hook: Una cosa da non sottovalutare
remark: Saperlo per tempo aiuta.
save: Da salvare per non dimenticarlo.
share: [Condividilo|Condividetelo]: può servire a qualcuno.`),

  caseStudy: parseCategory(`
hook: I risultati parlano da soli
hook: Ecco com’è andata
hook: Quando un cambiamento fa la differenza
hook: Un esempio concreto
hook: Cambia davvero qualcosa?
hook: Dalla teoria alla pratica
engage: [Hai|Avete] mai provato qualcosa di simile?
soft_sell: [Vuoi|Volete] capire cosa può funzionare per [te|voi]? [Scrivi|Scrivete]<mi|ci>.
remark: A volte cambiare conviene davvero.
save: Da salvare come spunto.
share: [Giralo|Giratelo] a chi può servire.`),

  poll: parseCategory(`
hook: <Mi|Ci> serve il [tuo|vostro] parere
hook: Sondaggio al volo
hook: Mettiamola ai voti
hook: Stavolta la parola passa a [te|voi]
hook: Si vota per alzata di mano
hook: Vediamo cosa dice la maggioranza
engage: [Scrivilo|Scrivetelo] nei commenti.
remark: [Scrivilo|Scrivetelo] nei commenti.
remark: Ogni parere conta.
save: [Salva|Salvate] il post per vedere come va a finire.
share: [Giralo|Giratelo] a chi vuole dire la sua.`),

  adviceRequest: parseCategory(`
hook: <Mi|Ci> serve un consiglio
hook: Stavolta <chiedo|chiediamo> aiuto a [te|voi]
hook: <Mi|Ci> [dai|date] una mano?
hook: Qualcuno avrà l’idea giusta
hook: Si accettano suggerimenti
engage: [Ti|Vi] <leggo|leggiamo> nei commenti.
remark: Ogni idea è benvenuta nei commenti.
save: [Salva|Salvate] il post per ritrovare le risposte.
share: [Giralo|Giratelo] a chi potrebbe avere un’idea.
share: [Giralo|Giratelo] a chi se ne intende.`),

  question: parseCategory(`
hook: [Togli|Togliete]<mi|ci> una curiosità
hook: Adesso tocca a [te|voi]
hook: <Me lo chiedo|Ce lo chiediamo> da un po’
hook: ~Solo risposte sincere
engage: [Ti|Vi] <leggo|leggiamo> nei commenti.
remark: [Ti|Vi] <leggo|leggiamo> nei commenti.
remark: [Racconta|Raccontate]<melo|celo> qui sotto.
save: [Salva|Salvate] il post per leggere le altre risposte.
share: [Giralo|Giratelo] a chi vuole dire la sua.`),

  quiz: parseCategory(`
hook: Vediamo chi indovina
hook: Facciamo un gioco
hook: È il momento del quiz
hook: Chi ci arriva per primo?
hook: ~Vietato barare
engage: <Aspetto|Aspettiamo> le risposte nei commenti.
remark: <Aspetto|Aspettiamo> le risposte nei commenti.
save: [Salva|Salvate] il post per scoprire chi indovina.
share: [Condividilo|Condividetelo] e [sfida|sfidate] gli amici.`),

  openTopic: parseCategory(`
hook: Parliamone insieme
hook: Qualche dubbio?
hook: C’è tanto da dire
hook: Un tema che merita due parole
hook: Ci [hai|avete] mai pensato?
hook: Dubbi su questo argomento?
hook: Apriamo il discorso
hook: Spazio alle domande
hook: [Ti|Vi] incuriosisce?
hook: Confrontiamoci un po’
hook: Facciamo due chiacchiere
hook: Un argomento che <mi|ci> sta a cuore
hook: Da dove cominciamo?
remark: Cosa [vorresti|vorreste] sapere? [Scrivilo|Scrivetelo] nei commenti e [ti|vi] <rispondo|rispondiamo>.
remark: [Manda|Mandate]<mi|ci> le [tue|vostre] domande: <rispondo|rispondiamo> volentieri.
save: [Salva|Salvate] il post per ritrovarlo quando serve.
share: [Giralo|Giratelo] a chi può interessare.`),

  topic: parseCategory(`
hook: Meritava un post
hook: Sotto i riflettori
engage: [Ti|Vi] ispira? [Scrivilo|Scrivetelo] nei commenti.
soft_sell: Per saperne di più, [scrivi|scrivete]<mi|ci>.
teach: Cosa [vorresti|vorreste] sapere? <Rispondo|Rispondiamo> nei commenti.
remark: A volte non servono tante parole.
save: [Salva|Salvate] il post per ritrovarlo al volo.
share: Se [ti|vi] piace, [condividi|condividete] il post.`),

  thought: parseCategory(`
hook: Un pensiero ad alta voce
hook: <Volevo|Volevamo> dirlo da un po’
hook: In tutta sincerità
hook: Detto tra noi
hook: Il <mio|nostro> punto di vista
hook: Due righe sincere
hook: Parliamone un attimo
hook: Una cosa su cui riflettere
hook: Vale la pena dirlo
hook: Senza filtri
hook: La <butto|buttiamo> lì
hook: Come la <penso|pensiamo>, in breve
engage: [Tu|Voi] che ne [pensi|pensate]?
remark: Almeno, <io la vedo|noi la vediamo> così.
save: Da salvare e rileggere con calma.
share: [Condividi|Condividete] se [ti ci ritrovi|vi ci ritrovate].`),

  advice: parseCategory(`
hook: I dettagli contano
hook: Può tornare utile
hook: In parole semplici
hook: Cose che insegna l’esperienza
hook: Non si finisce mai di imparare
hook: Buono a sapersi
hook: Andiamo dritti al punto
hook: Vale la pena farci caso
hook: Appunti del mestiere
hook: Andiamo con ordine
hook: Ragioniamoci insieme
hook: Non sempre ci si pensa
engage: Che ne [pensi|pensate]?
remark: Per dubbi e domande ci sono i commenti.
save: Da salvare e rileggere con calma.
share: [Mandalo|Mandatelo] a chi può interessare.
share: Se [ti|vi] è utile, [condividilo|condividetelo].`),

  request: parseCategory(`
hook: <Ho|Abbiamo> una domanda per [te|voi]
hook: A [te|voi] la parola
hook: Domanda al volo
hook: [Togli|Togliete]<mi|ci> una curiosità
hook: Adesso tocca a [te|voi]
hook: Sentiamo un po’
hook: Lo <chiedo|chiediamo> a [te|voi]
hook: Chi rompe il ghiaccio?
hook: Facciamo due chiacchiere
hook: Ogni risposta è benvenuta
hook: <Voglio|Vogliamo> sentire la [tua|vostra]
hook: Confrontiamoci un po’
engage: [Ti|Vi] <leggo|leggiamo> nei commenti.
remark: [Ti|Vi] <leggo|leggiamo> nei commenti.
save: [Salva|Salvate] il post per leggere le altre risposte.
share: [Giralo|Giratelo] a chi vuole dire la sua.`),

  everyday: parseCategory(`
hook: Detto tra noi
hook: Parliamone un po’
hook: Ci <tenevo|tenevamo> a [parlartene|parlarvene]
hook: Un pezzetto del <mio|nostro> mondo
hook: Le ultime da queste parti
hook: Potrebbe [interessarti|interessarvi]
hook: Facciamo due chiacchiere
hook: Il tema del momento
hook: Ecco cosa <mi|ci> passa per la testa
hook: Andiamo dritti al punto
hook: Vediamo che ne [pensi|pensate]
hook: Intanto, da queste parti
engage: [Ti|Vi] <leggo|leggiamo> nei commenti.
remark: Se [ti|vi] va, ne parliamo nei commenti.
save: [Salva|Salvate] il post per ritrovarlo.
share: [Mandalo|Mandatelo] a chi può interessare.
share: Una condivisione <mi|ci> aiuta tanto.`),

  any: parseCategory(`
hook: Ci <tenevo|tenevamo> a [dirtelo|dirvelo]
hook: [Ti|Vi] <racconto|raccontiamo> una cosa
hook: Due righe per chi <mi|ci> segue
hook: <Volevo|Volevamo> [parlartene|parlarvene]
hook: C’è una cosa che <voglio|vogliamo> [dirti|dirvi]
hook: Per chi ancora non lo sapesse
hook: [Te|Ve] lo <racconto|raccontiamo> così com’è
hook: Per [te|voi] che <mi|ci> [leggi|leggete]
hook: Detto tra noi
hook: Lo <scrivo|scriviamo> qui, per tutti
hook: Con parole <mie|nostre>
hook: In poche parole
remark: <Volevo|Volevamo> che lo [sapessi|sapeste].
share: Grazie a chi vorrà condividere.`),
};

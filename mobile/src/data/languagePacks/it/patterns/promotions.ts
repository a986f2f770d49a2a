import { parseCategory } from '../../parseCategory';

export const promotionPatterns = {
  offer: parseCategory(`
hook: Occasione in vista
hook: Da non perdere
hook: Da prendere al volo
hook: Buone notizie per il portafoglio
hook: Questa conviene
hook: ~Ecco la scusa che mancava
engage: Chi ne approfitta?
engage: Che ne [dici|dite]?
soft_sell: Se ci [stavi|stavate] pensando, è il momento giusto.
soft_sell: Per qualsiasi domanda, [scrivi|scrivete]<mi|ci>.
remark: Se ci [stavi|stavate] pensando, è il momento giusto.
save: [Salva|Salvate] il post e [approfittane|approfittatene] in tempo.
share: [Manda|Mandate] questo post a {audience}.
share: [Mandalo|Mandatelo] a chi non si perde un’offerta.
fallbackTag: offerte
fallbackTag: promozione`),

  launch: parseCategory(`
hook: Novità
hook: Ci siamo
hook: Finalmente si può dire
hook: Adesso è ufficiale
hook: C’è aria di novità
engage: Che ne [pensi|pensate]?
soft_sell: [Ti|Vi] incuriosisce?
teach: Domande? <Rispondo|Rispondiamo> nei commenti.
remark: Non <vedo|vediamo> l’ora di sapere che ne [pensi|pensate].
save: [Salva|Salvate] il post come promemoria.
share: [Manda|Mandate] questo post a {audience}.
share: [Mandalo|Mandatelo] a chi ama le novità.
fallbackTag: novita`),

  restock: parseCategory(`
hook: L’attesa è finita
hook: Rieccoci
hook: Per chi aspettava
hook: Gran ritorno
hook: Buone notizie
engage: Chi non vedeva l’ora?
engage: Chi aspettava questa notizia?
soft_sell: Se ci [avevi|avevate] fatto un pensierino, ci siamo.
remark: Se ci [avevi|avevate] fatto un pensierino, ci siamo.
remark: Non <vedevo|vedevamo> l’ora di [dirtelo|dirvelo].
save: [Salva|Salvate] il post come promemoria.
share: [Manda|Mandate] questo post a {audience}.
share: [Mandalo|Mandatelo] a chi stava aspettando.`),

  lastChance: parseCategory(`
hook: Ultima chiamata
hook: Questo è il momento
hook: Ci [stai|state] ancora pensando?
hook: Il tempo stringe
hook: Meglio non aspettare
engage: Chi si fa avanti?
soft_sell: Per qualsiasi dubbio, [scrivi|scrivete]<mi|ci>.
remark: Per qualsiasi dubbio, [scrivi|scrivete]<mi|ci>.
save: [Salva|Salvate] il post come promemoria.
share: [Mandalo|Mandatelo] a chi rimanda sempre.
share: [Manda|Mandate] questo post a {audience}.`),

  product: parseCategory(`
hook: Da provare
hook: Da farci un pensierino
hook: Merita un’occhiata
hook: Un’idea per [te|voi]
hook: Piccola tentazione
engage: Che ne [dici|dite]?
engage: [Ti|Vi] ispira?
soft_sell: Per saperne di più, [scrivi|scrivete]<mi|ci>.
soft_sell: Per qualsiasi curiosità, basta chiedere.
remark: Per qualsiasi curiosità, basta chiedere.
save: [Salva|Salvate] il post per ritrovarlo al volo.
share: [Manda|Mandate] questo post a {audience}.
share: [Mandalo|Mandatelo] a chi ha i [tuoi|vostri] stessi gusti.`),

  listing: parseCategory(`
hook: Da vedere di persona
hook: In cerca del posto giusto?
hook: Nuovo annuncio
hook: Un indirizzo da segnare
hook: Merita una visita
engage: Potrebbe fare per [te|voi]?
soft_sell: Per informazioni o per una visita, [scrivi|scrivete]<mi|ci>.
remark: Per informazioni o per una visita, [scrivi|scrivete]<mi|ci>.
save: [Salva|Salvate] l’annuncio per riguardarlo con calma.
share: [Giralo|Giratelo] a chi sta cercando in zona.
share: [Conosci|Conoscete] qualcuno che cerca? [Condividi|Condividete] l’annuncio.
fallbackTag: annunci
fallbackTag: immobiliare`),

  booking: parseCategory(`
hook: [Ti|Vi] <aspetto|aspettiamo>
hook: È il momento giusto
hook: Fissiamo una data?
hook: Per chi ama organizzarsi
hook: Meglio pensarci ora
engage: Chi ne approfitta?
soft_sell: Per prenotare basta un messaggio.
remark: Per prenotare basta un messaggio.
save: [Salva|Salvate] il post come promemoria.
share: [Mandalo|Mandatelo] a chi ci stava pensando.
fallbackTag: prenotazioni`),

  course: parseCategory(`
hook: [Ti|Vi] va di provare?
hook: Si impara insieme
hook: Voglia di mettersi in gioco?
hook: Da segnare in agenda
hook: È la volta buona
engage: Chi si unisce?
engage: Chi ci sta?
soft_sell: Per partecipare basta un messaggio.
soft_sell: Per info e iscrizioni, [scrivi|scrivete]<mi|ci>.
story: Non <vedo|vediamo> l’ora.
remark: [Ti|Vi] <aspetto|aspettiamo>.
save: [Salva|Salvate] il post per avere i dettagli sottomano.
share: [Manda|Mandate] questo post a {audience}.
share: [Mandalo|Mandatelo] a chi verrebbe con [te|voi].
fallbackTag: corsi
fallbackTag: imparare`),

  event: parseCategory(`
hook: Da segnare in agenda
hook: [Hai|Avete] già impegni?
hook: Ci vediamo?
hook: [Segna|Segnate] la data
hook: Da non perdere
engage: Chi ci sarà?
soft_sell: [Ti|Vi] <aspetto|aspettiamo>.
story: Non <vedo|vediamo> l’ora.
remark: [Ti|Vi] <aspetto|aspettiamo>.
save: [Salva|Salvate] il post per non dimenticare la data.
share: [Mandalo|Mandatelo] a chi [porteresti|portereste] con [te|voi].
share: [Manda|Mandate] questo post a {audience}.`),

  giveaway: parseCategory(`
hook: Si vince
hook: È tempo di giveaway
hook: Chi tenta la fortuna?
hook: Regalo in palio
hook: E se toccasse a [te|voi]?
hook: ~Tentar non nuoce
engage: Chi ci prova?
soft_sell: In bocca al lupo.
remark: In bocca al lupo.
save: [Salva|Salvate] il post per [ricordarti|ricordarvi] di partecipare.
share: [Mandalo|Mandatelo] a chi non vince mai niente.
fallbackTag: giveawayitalia`),

  invitation: parseCategory(`
hook: Da segnare in agenda
hook: C’è un invito per [te|voi]
hook: [Ti|Vi] va di esserci?
hook: Agenda alla mano
hook: Chi viene?
engage: Chi ci sarà?
soft_sell: [Ti|Vi] <aspetto|aspettiamo>.
remark: [Ti|Vi] <aspetto|aspettiamo>.
save: [Salva|Salvate] il post come promemoria.
share: [Manda|Mandate] questo post a {audience}.
share: [Mandalo|Mandatelo] a chi verrebbe con [te|voi].
fallbackTag: eventi
fallbackTag: cosafare
fallbackTag: tempolibero`),

  goods: parseCategory(`
hook: Merita un’occhiata
hook: Da farci un pensierino
hook: Secondo <me|noi> [ti|vi] piacerà
hook: [Guarda|Guardate] qui
engage: Che ne [dici|dite]?
remark: Per qualsiasi curiosità, basta chiedere.
save: [Salva|Salvate] il post per ritrovarlo al volo.
share: [Manda|Mandate] questo post a {audience}.
share: [Mandalo|Mandatelo] a chi ha i [tuoi|vostri] stessi gusti.`),

  promotion: parseCategory(`
hook: Da segnare
hook: Da tenere d’occhio
hook: Nel caso [ti|vi] fosse sfuggito
hook: Un’idea per [te|voi]
hook: Da non perdere
hook: [Ti|Vi] interessa?
engage: Per qualsiasi domanda, [scrivi|scrivete]<mi|ci>.
soft_sell: Per qualsiasi domanda, [scrivi|scrivete]<mi|ci>.
remark: Per qualsiasi domanda, [scrivi|scrivete]<mi|ci>.
save: [Salva|Salvate] il post per ritrovarlo al volo.
share: [Manda|Mandate] questo post a {audience}.
share: [Mandalo|Mandatelo] a chi ne approfitterebbe subito.
fallbackTag: piccoleimprese
fallbackTag: attivitalocali
fallbackTag: smallbusinessitalia`),

  newContent: parseCategory(`
hook: Nuova uscita
hook: Ci siamo
hook: Per la prossima pausa
hook: Da mettere in lista
hook: Nel caso [ti|vi] fosse sfuggito
engage: [Fa<mmi|cci>|Fate<mi|ci>] sapere che ne [pensi|pensate].
remark: Poi [di<mmi|cci>|dite<mi|ci>] che ne [pensi|pensate].
save: [Salva|Salvate] il post per quando [avrai|avrete] un momento.
share: [Manda|Mandate] questo post a {audience}.
share: [Mandalo|Mandatelo] a chi non deve perderselo.
fallbackTag: nuovauscita`),

  hiring: parseCategory(`
hook: <Cerco|Cerchiamo> rinforzi
hook: La squadra cresce
hook: [Ti|Vi] va di lavorare con <me|noi>?
hook: C’è un posto in squadra
hook: In cerca di lavoro?
engage: Per candidarsi basta un messaggio.
soft_sell: Per candidarsi basta un messaggio.
remark: Per candidarsi basta un messaggio.
save: [Salva|Salvate] l’annuncio se ci [stai|state] pensando.
share: [Conosci|Conoscete] la persona giusta? [Condividi|Condividete] l’annuncio.
share: [Giralo|Giratelo] a chi sta cercando lavoro.
tag: offertadilavoro
fallbackTag: lavoro
fallbackTag: lavoraconnoi`),

  callout: parseCategory(`
hook: Chi si fa avanti?
hook: Chi ci sta?
hook: Qui [entri|entrate] in gioco [tu|voi]
hook: Serve un po’ di passaparola
hook: Piccolo appello
engage: Per farsi avanti basta un messaggio.
soft_sell: Per saperne di più, [scrivi|scrivete]<mi|ci>.
remark: Per saperne di più, [scrivi|scrivete]<mi|ci>.
save: [Salva|Salvate] il post se [vuoi|volete] pensarci su.
share: [Condividilo|Condividetelo] per far girare la voce.
share: [Ti|Vi] viene in mente qualcuno? [Condividi|Condividete] il post.`),

  recruitment: parseCategory(`
hook: Ricerca aperta
hook: Forse <cerco|cerchiamo> proprio [te|voi]
hook: Facciamo girare la voce
hook: <Provo|Proviamo> a chiedere qui
hook: Chi risponde all’appello?
remark: Per saperne di più, [scrivi|scrivete]<mi|ci>.
save: [Salva|Salvate] il post se [ti|vi] interessa.
share: [Mandalo|Mandatelo] a chi [ti|vi] è venuto subito in mente.
fallbackTag: cercasi
fallbackTag: passaparola`),
};

import { parseCategory } from '../../parseCategory';

export const promotionPatterns = {
  offer: parseCategory(`
hook: Un’occasione da cogliere al volo
hook: Buone notizie per il portafoglio
hook: Un’offerta che merita un’occhiata
hook: A chi non piace un buon affare?
hook: <Ho|Abbiamo> pensato a [te|voi]
hook: Quando si dice un’occasione
hook: ~Ecco la scusa che mancava
engage: Chi ne approfitta?
engage: Che ne [dici|dite]?
soft_sell: Se ci [stavi|stavate] pensando, è il momento giusto.
soft_sell: Per qualsiasi domanda, [scrivi|scrivete]<mi|ci>.
remark: Se ci [stavi|stavate] pensando, è il momento giusto.
save: [Salva|Salvate] il post per non perdere l’occasione.
share: [Giralo|Giratelo] a chi potrebbe approfittarne.
share: [Mandalo|Mandatelo] a chi ama le occasioni.
tag: promozione`),

  launch: parseCategory(`
hook: C’è aria di novità
hook: Non <vedevo|vedevamo> l’ora di [dirtelo|dirvelo]
hook: <Ho|Abbiamo> una novità per [te|voi]
hook: Adesso è ufficiale
hook: Finalmente si può dire
hook: Ecco cosa bolliva in pentola
hook: Voglia di qualcosa di nuovo?
engage: Che ne [pensi|pensate]?
soft_sell: Per saperne di più, [scrivi|scrivete]<mi|ci>.
story: Che bello poterlo finalmente dire.
teach: Domande? <Rispondo|Rispondiamo> nei commenti.
remark: Non <vedo|vediamo> l’ora di sapere che ne [pensi|pensate].
save: [Salva|Salvate] il post come promemoria.
share: [Condividilo|Condividetelo] per far girare la voce.
share: [Giralo|Giratelo] a chi può interessare.`),

  restock: parseCategory(`
hook: L’attesa è finita
hook: Buone notizie per chi aspettava
hook: Certi ritorni fanno proprio piacere
hook: Ci siamo di nuovo
hook: Ogni tanto aspettare conviene
hook: Una notizia che <do|diamo> volentieri
engage: Chi non vedeva l’ora?
engage: Chi aspettava questa notizia?
soft_sell: Se ci [avevi|avevate] fatto un pensierino, ci siamo.
remark: Se ci [avevi|avevate] fatto un pensierino, ci siamo.
remark: Non <vedevo|vedevamo> l’ora di [dirtelo|dirvelo].
save: [Salva|Salvate] il post come promemoria.
share: [Giralo|Giratelo] a chi stava aspettando.
share: [Condividilo|Condividetelo] per far girare la voce.`),

  lastChance: parseCategory(`
hook: Meglio non aspettare troppo
hook: Ci [stai|state] ancora pensando?
hook: È il momento di decidersi
hook: Prima che sia troppo tardi
hook: Chi ha tempo non aspetti tempo
hook: ~Per chi si riduce sempre all’ultimo
engage: Chi si fa avanti?
soft_sell: Per qualsiasi dubbio, [scrivi|scrivete]<mi|ci>.
remark: Sarebbe un peccato arrivare tardi.
save: [Salva|Salvate] il post come promemoria.
share: [Giralo|Giratelo] a chi rimanda sempre.
share: [Condividilo|Condividetelo] finché c’è tempo.`),

  product: parseCategory(`
hook: Potrebbe fare al caso [tuo|vostro]
hook: Ecco cosa <ho|abbiamo> per [te|voi]
hook: Da farci un pensierino
hook: [Ti|Vi] <do|diamo> un’idea
hook: Magari è proprio quello che [cerchi|cercate]
engage: Che ne [dici|dite]?
engage: [Ti|Vi] ispira?
soft_sell: Per saperne di più, [scrivi|scrivete]<mi|ci>.
soft_sell: Per qualsiasi curiosità, basta chiedere.
remark: Per qualsiasi curiosità, basta chiedere.
save: [Salva|Salvate] il post per ritrovarlo al volo.
share: [Giralo|Giratelo] a chi può interessare.
share: [Condividilo|Condividetelo] per far girare la voce.`),

  listing: parseCategory(`
hook: E se fosse il posto giusto?
hook: Ancora in cerca del posto giusto?
hook: Da vedere di persona
hook: La ricerca potrebbe finire qui
hook: Questo posto merita una visita
hook: Un indirizzo da segnare
hook: C’è spazio per nuovi progetti
hook: Un annuncio da leggere fino in fondo
engage: Potrebbe fare per [te|voi]?
soft_sell: Per informazioni o per una visita, [scrivi|scrivete]<mi|ci>.
remark: Per informazioni o per una visita, [scrivi|scrivete]<mi|ci>.
save: [Salva|Salvate] l’annuncio per riguardarlo con calma.
share: [Giralo|Giratelo] a chi sta cercando in zona.
share: [Conosci|Conoscete] qualcuno che cerca? [Condividi|Condividete] l’annuncio.`),

  booking: parseCategory(`
hook: C’è posto per [te|voi]
hook: È un buon momento per prenotare
hook: Buone notizie dall’agenda
hook: [Pensavi|Pensavate] di prenotare?
hook: Per chi non ha ancora prenotato
hook: Fissiamo una data?
hook: In agenda c’è ancora spazio
engage: Chi ne approfitta?
soft_sell: Per prenotare basta un messaggio.
soft_sell: [Scrivi|Scrivete]<mi|ci> e ci mettiamo d’accordo.
remark: Per prenotare basta un messaggio.
save: [Salva|Salvate] il post come promemoria.
share: [Giralo|Giratelo] a chi può interessare.
share: [Mandalo|Mandatelo] a chi cercava posto.`),

  course: parseCategory(`
hook: [Ti|Vi] va di provare?
hook: Un po’ di tempo ben speso
hook: L’occasione giusta per provare
hook: C’è sempre qualcosa da imparare
hook: Voglia di mettersi in gioco?
engage: Chi si unisce?
engage: Chi ci sta?
soft_sell: Per partecipare basta un messaggio.
soft_sell: Per info e iscrizioni, [scrivi|scrivete]<mi|ci>.
story: Non <vedo|vediamo> l’ora.
remark: [Ti|Vi] <aspetto|aspettiamo>.
save: [Salva|Salvate] il post per avere i dettagli sottomano.
share: [Giralo|Giratelo] a chi vorrebbe partecipare.
share: [Mandalo|Mandatelo] a chi può interessare.`),

  event: parseCategory(`
hook: Da segnare in agenda
hook: [Hai|Avete] già impegni?
hook: Un appuntamento da non perdere
hook: <Ho|Abbiamo> un programma da [proporti|proporvi]
hook: Una bella occasione per vedersi
engage: Chi ci sarà?
soft_sell: [Ti|Vi] <aspetto|aspettiamo>.
story: Non <vedo|vediamo> l’ora.
remark: [Ti|Vi] <aspetto|aspettiamo>.
save: [Salva|Salvate] il post come promemoria.
share: [Mandalo|Mandatelo] a chi vorrebbe esserci.
share: [Condividilo|Condividetelo] per far girare la voce.`),

  giveaway: parseCategory(`
hook: Chi vuole tentare la fortuna?
hook: C’è un regalo in palio
hook: È tempo di giveaway
hook: Qualcuno dovrà pur vincere
hook: E se stavolta toccasse a [te|voi]?
hook: ~Tentar non nuoce
engage: Chi ci prova?
soft_sell: In bocca al lupo.
remark: In bocca al lupo.
save: [Salva|Salvate] il post per [ricordarti|ricordarvi] di partecipare.
share: [Giralo|Giratelo] a chi vorrebbe partecipare.`),

  invitation: parseCategory(`
hook: Da segnare in agenda
hook: C’è un invito per [te|voi]
hook: Un appuntamento da ricordare
hook: Sarebbe bello [averti|avervi] con <me|noi>
hook: Agenda alla mano
hook: [Ti|Vi] va di esserci?
engage: Chi ci sarà?
soft_sell: [Ti|Vi] <aspetto|aspettiamo>.
remark: [Ti|Vi] <aspetto|aspettiamo>.
save: [Salva|Salvate] il post come promemoria.
share: [Giralo|Giratelo] a chi vorrebbe esserci.`),

  goods: parseCategory(`
hook: Ecco cosa <ho|abbiamo> per [te|voi]
hook: Da farci un pensierino
hook: Merita un’occhiata
hook: Secondo <me|noi> [ti|vi] piacerà
engage: Che ne [dici|dite]?
remark: Per qualsiasi curiosità, basta chiedere.
save: [Salva|Salvate] il post per ritrovarlo al volo.
share: [Giralo|Giratelo] a chi può interessare.
share: [Condividilo|Condividetelo] per far girare la voce.`),

  promotion: parseCategory(`
hook: Potrebbe fare al caso [tuo|vostro]
hook: <Ho|Abbiamo> una proposta per [te|voi]
hook: Un’occasione da tenere presente
hook: Da tenere d’occhio
hook: Questa potrebbe [interessarti|interessarvi]
hook: Nel caso [ti|vi] fosse sfuggito
hook: [Ti|Vi] <do|diamo> un’idea
hook: C’è qualcosa per [te|voi]
hook: Da non lasciarsi scappare
hook: Vale la pena fermarsi un attimo
hook: Questa è da segnare
hook: Ecco cosa <ho|abbiamo> in serbo
engage: Che ne [dici|dite]?
soft_sell: Per qualsiasi domanda, [scrivi|scrivete]<mi|ci>.
remark: Per qualsiasi domanda, [scrivi|scrivete]<mi|ci>.
save: [Salva|Salvate] il post per ritrovarlo al volo.
share: [Giralo|Giratelo] a chi può interessare.
share: [Condividilo|Condividetelo] per far girare la voce.`),

  newContent: parseCategory(`
hook: C’è qualcosa di nuovo per [te|voi]
hook: Non <vedevo|vedevamo> l’ora di [parlartene|parlarvene]
hook: Ecco a cosa <ho|abbiamo> lavorato
hook: Un’idea per la prossima pausa
hook: Nel caso [ti|vi] fosse sfuggito
hook: Per chi ha voglia di approfondire
hook: Da gustare con calma
hook: C’è una nuova uscita
hook: <Ho|Abbiamo> preparato una cosa per [te|voi]
hook: Qualche minuto ben speso
hook: Secondo <me|noi> [ti|vi] piacerà
hook: Da mettere in lista
engage: [Fa<mmi|cci>|Fate<mi|ci>] sapere che ne [pensi|pensate].
remark: <Aspetto|Aspettiamo> il [tuo|vostro] parere.
save: [Salva|Salvate] il post per quando [avrai|avrete] un momento.
share: [Giralo|Giratelo] a chi può interessare.`),

  hiring: parseCategory(`
hook: [Ti|Vi] va di lavorare con <me|noi>?
hook: <Cerco|Cerchiamo> rinforzi
hook: In cerca di un nuovo lavoro?
hook: C’è un posto in squadra
hook: Voglia di cambiare lavoro?
hook: Il prossimo lavoro potrebbe essere qui
engage: Per candidarsi basta un messaggio.
soft_sell: Per candidarsi basta un messaggio.
remark: Per candidarsi basta un messaggio.
save: [Salva|Salvate] l’annuncio se ci [stai|state] pensando.
share: [Conosci|Conoscete] la persona giusta? [Condividi|Condividete] l’annuncio.
share: [Giralo|Giratelo] a chi sta cercando lavoro.
tag: offertadilavoro`),

  callout: parseCategory(`
hook: Qui [entri|entrate] in gioco [tu|voi]
hook: Serve un po’ di passaparola
hook: <Mi|Ci> [dai|date] una mano?
hook: Chi si fa avanti?
engage: Per farsi avanti basta un messaggio.
soft_sell: Per saperne di più, [scrivi|scrivete]<mi|ci>.
remark: Per saperne di più, [scrivi|scrivete]<mi|ci>.
save: [Salva|Salvate] il post se [vuoi|volete] pensarci su.
share: [Condividilo|Condividetelo] per far girare la voce.
share: [Ti|Vi] viene in mente qualcuno? [Condividi|Condividete] il post.`),

  recruitment: parseCategory(`
hook: Forse <cerco|cerchiamo> proprio [te|voi]
hook: Serve un po’ di passaparola
hook: La ricerca è aperta
hook: Chi si fa avanti?
hook: Magari [conosci|conoscete] la persona giusta
hook: <Provo|Proviamo> a chiedere qui
hook: Facciamo girare la voce
hook: C’è qualcuno in ascolto?
hook: Chi risponde all’appello?
hook: Potrebbe [interessarti|interessarvi]
hook: <Mi affido|Ci affidiamo> al passaparola
hook: Chi cerca trova, dicono
remark: Per saperne di più, [scrivi|scrivete]<mi|ci>.
save: [Salva|Salvate] il post se [ti|vi] interessa.
share: [Condividilo|Condividetelo] per far girare la voce.`),
};

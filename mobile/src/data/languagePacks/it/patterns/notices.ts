import { parseCategory } from '../../parseCategory';

export const noticePatterns = {
  notice: parseCategory(`
hook: Comunicazione di servizio
hook: Piccolo promemoria
hook: Da sapere
hook: Avviso
hook: Per chi se lo chiedeva
remark: Per qualsiasi dubbio, basta chiedere.
save: [Salva|Salvate] il post per averlo sottomano.
share: [Mandalo|Mandatelo] a chi deve saperlo.`),

  vacation: parseCategory(`
hook: Da segnare sul calendario
hook: Pausa in vista
hook: Per organizzarsi in tempo
hook: Comunicazione di servizio
hook: Ogni tanto una pausa ci vuole
remark: A presto.
save: [Salva|Salvate] il post per ricordare le date.
share: [Mandalo|Mandatelo] a chi deve organizzarsi.`),

  priceRise: parseCategory(`
hook: Due parole sui prezzi
hook: Per trasparenza
hook: Aggiornamento prezzi
hook: Perché non sia una sorpresa
hook: <Preferisco|Preferiamo> dirlo chiaro
story: Grazie per la comprensione.
remark: Grazie per la fiducia e la comprensione.
save: [Salva|Salvate] il post per averlo sottomano.
share: [Mandalo|Mandatelo] a chi deve saperlo.`),

  disruption: parseCategory(`
hook: Cambio di programma
hook: Avviso importante
hook: C’è un imprevisto
hook: Attenzione
hook: Comunicazione di servizio
story: Grazie per la pazienza.
story: Grazie per la comprensione.
remark: Grazie per la pazienza.
remark: Grazie per la comprensione.
save: [Salva|Salvate] il post come promemoria.
share: [Mandalo|Mandatelo] a chi deve saperlo.
share: [Condividi|Condividete] il post per avvisare gli altri.`),

  recall: parseCategory(`
hook: Avviso di sicurezza
hook: Attenzione
hook: Avviso importante
hook: Da leggere subito
hook: Richiamo di prodotto
story: Per qualsiasi dubbio, [contatta|contattate]<mi|ci> subito.
remark: Per qualsiasi dubbio, [contatta|contattate]<mi|ci> subito.
save: [Salva|Salvate] l’avviso per controllare il prodotto.
share: [Gira|Girate] questo avviso a chi potrebbe averlo acquistato.
fallbackTag: richiamo
fallbackTag: sicurezza`),

  apology: parseCategory(`
hook: <Mi|Ci> dispiace
hook: [Ti|Vi] <devo|dobbiamo> delle scuse
hook: Una spiegazione è dovuta
hook: Con sincerità
hook: Per correttezza
story: Grazie per la comprensione.
remark: Grazie per la comprensione.
share: [Mandalo|Mandatelo] a chi aspettava una risposta.`),

  setback: parseCategory(`
hook: Questa non ci voleva
hook: Stavolta è andata male
hook: Non sempre va come si spera
hook: Giornata no
hook: Brutto colpo
remark: Inutile negarlo, dispiace.
share: Se [ti|vi] va, [condividi|condividete] il post.`),

  farewell: parseCategory(`
hook: Si chiude un capitolo
hook: È tempo di saluti
hook: Salutare non è mai facile
hook: Si volta pagina
hook: Dopo tanta strada
story: Grazie di tutto.
remark: Grazie per la strada fatta insieme.
share: [Mandalo|Mandatelo] a chi ha fatto parte di questa storia.`),

  appeal: parseCategory(`
hook: Serve aiuto
hook: Un appello
hook: Chi può dare una mano?
hook: Ogni aiuto conta
hook: Un minuto, per favore
hook: Facciamo girare la voce
remark: Grazie di cuore a chi potrà aiutare.
share: [Condividi|Condividete]: può arrivare alla persona giusta.
fallbackTag: appello
fallbackTag: passaparola
fallbackTag: aiuto
fallbackTag: condividi`),

  hardship: parseCategory(`
hook: Non è facile scriverlo
hook: È un momento difficile
hook: A cuore aperto
hook: Giorni duri
hook: Con sincerità
remark: Grazie a chi <mi|ci> è vicino.
share: [Mandalo|Mandatelo] a chi vorrebbe saperlo.`),

  mourning: parseCategory(`
hook: Con grande dolore
hook: È difficile trovare le parole
hook: Il saluto più difficile
hook: Con tutto l’affetto
hook: Certi vuoti non si colmano
remark: Il ricordo resterà sempre con <me|noi>.
share: Chi vuole può condividere un ricordo.
share: Chi vuole può condividere un pensiero.
fallbackTag: ricordo
fallbackTag: persempre`),

  mishap: parseCategory(`
hook: Questa non ci voleva
hook: Non tutto va secondo i piani
hook: Non è la notizia che <volevo|volevamo> dare
hook: Purtroppo capita anche questo
remark: <Speravo|Speravamo> andasse diversamente.
share: [Mandalo|Mandatelo] a chi deve saperlo.
fallbackTag: avviso`),

  sadNews: parseCategory(`
hook: Non è un post facile da scrivere
hook: <Avrei|Avremmo> voluto dare un’altra notizia
hook: È difficile trovare le parole
hook: Certe cose sono dure da dire
remark: Grazie di esserci.
share: [Mandalo|Mandatelo] a chi vorrebbe saperlo.
fallbackTag: pensieri
fallbackTag: momentidifficili`),

  announcement: parseCategory(`
hook: Avviso
hook: Da sapere
hook: Comunicazione di servizio
hook: Un minuto di attenzione
hook: Per [tua|vostra] informazione
remark: Per qualsiasi dubbio, [scrivi|scrivete]<mi|ci>.
save: [Salva|Salvate] il post come promemoria.
share: [Giralo|Giratelo] a chi deve saperlo.
fallbackTag: avviso
fallbackTag: informazioniutili
fallbackTag: comunicazioni`),

  serious: parseCategory(`
hook: A cuore aperto
hook: <Ci tenevo|Ci tenevamo> a dirlo
hook: Due righe
hook: Per chiarezza
hook: Da sapere
hook: Per chi ancora non lo sa
hook: Una notizia
hook: In poche parole
hook: In tutta sincerità
hook: Un aggiornamento
remark: Grazie per aver letto.
share: Se [ti|vi] va, [condividi|condividete] il post.`),
};

import { parseCategory } from '../../parseCategory';

export const noticePatterns = {
  notice: parseCategory(`
hook: Una cosa utile da sapere
hook: Piccola comunicazione di servizio
hook: Per chi se lo stesse chiedendo
hook: Un piccolo promemoria
hook: Buono a sapersi
remark: Per qualsiasi dubbio, basta chiedere.
save: [Salva|Salvate] il post per averlo sottomano.
share: [Giralo|Giratelo] a chi può servire.
share: [Condividilo|Condividetelo] per far girare la voce.`),

  vacation: parseCategory(`
hook: Per organizzarsi in tempo
hook: Ogni tanto una pausa ci vuole
hook: Da segnare sul calendario
hook: Una piccola pausa in vista
remark: A presto.
save: [Salva|Salvate] il post come promemoria.
share: [Giralo|Giratelo] a chi può servire.
share: [Condividilo|Condividetelo] per far girare la voce.`),

  priceRise: parseCategory(`
hook: Due parole sui prezzi
hook: <Preferisco|Preferiamo> dirlo con chiarezza
hook: Una questione di trasparenza
hook: Perché non sia una sorpresa
story: Grazie per la comprensione.
remark: Grazie per la fiducia e la comprensione.
save: [Salva|Salvate] il post per averlo sottomano.
share: [Condividi|Condividete] il post per avvisare anche gli altri.`),

  disruption: parseCategory(`
hook: C’è un cambio di programma
hook: Purtroppo c’è un imprevisto
hook: Un contrattempo da segnalare
story: Grazie per la pazienza.
story: Grazie per la comprensione.
remark: Grazie per la pazienza.
remark: Grazie per la comprensione.
share: [Condividi|Condividete] il post per avvisare anche gli altri.
share: [Giralo|Giratelo] a chi deve saperlo.`),

  recall: parseCategory(`
hook: C’è un cambio di programma
hook: Purtroppo c’è un imprevisto
hook: Un contrattempo da segnalare
story: Grazie per la pazienza.
story: Grazie per la comprensione.
remark: Grazie per la pazienza.
remark: Grazie per la comprensione.
share: [Condividi|Condividete] il post per avvisare anche gli altri.
share: [Giralo|Giratelo] a chi deve saperlo.`),

  apology: parseCategory(`
hook: <Mi|Ci> dispiace davvero
hook: [Ti|Vi] <devo|dobbiamo> una spiegazione
hook: <Avrei|Avremmo> voluto [darti|darvi] notizie migliori
hook: <Preferisco|Preferiamo> dirlo con chiarezza
story: Grazie per la comprensione.
remark: Grazie per la comprensione.
share: Grazie a chi vorrà condividere il messaggio.`),

  setback: parseCategory(`
hook: Non è il post che <speravo|speravamo> di scrivere
hook: Questa non ci voleva
hook: Non sempre va come si spera
hook: Ci sono giorni più duri di altri
hook: Stavolta è andata storta
remark: Inutile negarlo, dispiace.
share: Grazie a chi vorrà condividere.`),

  farewell: parseCategory(`
hook: Si chiude un capitolo
hook: Salutare non è mai facile
hook: È il momento dei saluti
hook: È tempo di voltare pagina
story: Grazie di tutto.
remark: Grazie per la strada fatta insieme.
share: Grazie a chi vorrà condividere questo saluto.`),

  appeal: parseCategory(`
hook: Serve l’aiuto di tutti
hook: Ogni aiuto può fare la differenza
hook: Un appello a chi legge
hook: Per favore, un minuto di attenzione
hook: Chi può dare una mano?
hook: C’è bisogno di aiuto
hook: Il passaparola può fare molto
hook: Una richiesta che <mi|ci> sta a cuore
remark: Grazie di cuore a chi potrà aiutare.
share: Per favore, [condividi|condividete] il più possibile.
share: Anche una condivisione può aiutare.`),

  hardship: parseCategory(`
hook: Non è facile scriverlo
hook: È un momento difficile
hook: Parole che non <avrei|avremmo> voluto scrivere
remark: Grazie a chi <mi|ci> è vicino.
share: Grazie a chi vorrà condividere queste righe.`),

  mourning: parseCategory(`
hook: Con il cuore pieno di tristezza
hook: È difficile trovare le parole
hook: Il saluto più difficile
hook: Un ricordo che resterà
hook: Con affetto e con dolore
hook: Certi vuoti non si colmano
remark: Il ricordo resterà sempre con <me|noi>.
share: Chi vuole può condividere un ricordo.
share: Chi vuole può condividere un pensiero.`),

  mishap: parseCategory(`
hook: Questa non ci voleva
hook: Non tutto va secondo i piani
hook: Non è la notizia che <volevo|volevamo> dare
hook: Purtroppo capita anche questo
remark: <Speravo|Speravamo> andasse diversamente.
share: Grazie a chi vorrà condividere.`),

  sadNews: parseCategory(`
hook: Non è un post facile da scrivere
hook: <Avrei|Avremmo> voluto dare un’altra notizia
hook: È difficile trovare le parole
hook: Certe cose sono dure da dire
remark: Grazie di esserci.
share: Grazie a chi vorrà condividere queste righe.`),

  announcement: parseCategory(`
hook: Una cosa da sapere
hook: Ci <tengo|teniamo> ad avvisare
hook: Due righe per avvisare
hook: Un minuto di attenzione
hook: Potrebbe [riguardarti|riguardarvi]
remark: Grazie per la comprensione.
share: [Giralo|Giratelo] a chi deve saperlo.`),

  serious: parseCategory(`
hook: Ci <tenevo|tenevamo> a [dirtelo|dirvelo]
hook: Due righe per chi <mi|ci> segue
hook: <Volevo|Volevamo> che lo [sapessi|sapeste] da <me|noi>
hook: Per chi ancora non lo sapesse
hook: <Mi|Ci> sembra giusto [parlartene|parlarvene]
hook: <Ho|Abbiamo> una notizia da [darti|darvi]
hook: Ecco come stanno le cose
hook: C’è una cosa che <voglio|vogliamo> [dirti|dirvi]
hook: Per [te|voi] che <mi|ci> [leggi|leggete]
hook: In tutta sincerità
hook: Qualche riga da leggere con calma
hook: Lo <scrivo|scriviamo> qui, per tutti
remark: <Volevo|Volevamo> [tenerti|tenervi] al corrente.
share: Grazie a chi vorrà condividere.`),
};

import { parseAngles } from '../../parseAngles';

export const generalAngles = parseAngles(`
engage
Come [hai|avete] scoperto questo profilo?
Passaparola, una ricerca o puro caso? <Mi|Ci> piacerebbe saperlo.
Se è merito di qualcuno, quella persona si è guadagnata un caffè.

engage
La domanda che sembra troppo banale
Che cosa [hai|avete] sempre voluto sapere su quello che <faccio|facciamo>?
Di sicuro se lo chiede anche qualcun altro.

engage
Dietro le quinte o risultato finale?
C’è chi ama seguire ogni passaggio e chi salta subito alla fine. Che cosa [preferisci|preferite]?
La risposta <mi|ci> aiuta a scegliere che cosa mostrare.

engage
Si cercano buone notizie
Che cosa [ti|vi] è andato bene negli ultimi giorni, anche di piccolo?
Trovare parcheggio al primo giro conta.

engage
Il mestiere dei sogni a otto anni
Qual era il [tuo|vostro], e quanto somiglia a quello che [fai|fate] oggi?
Le svolte impreviste sono spesso la parte migliore.

engage
Oggi la giornata ha un’ora in omaggio
Vietato usarla per lavorare o fare le pulizie. Come la [passi|passate]?
La pennichella è una risposta valida.

engage
Un consiglio che è servito davvero
Quale [segui|seguite] ancora dopo anni, e da chi è arrivato?
Valgono anche i proverbi in dialetto.

engage
Con la musica o in silenzio?
Quando una cosa richiede tutta la [tua|vostra] attenzione, che cosa si sente in sottofondo?
I suggerimenti sono benvenuti.

engage
Facciamo l’appello
Da quale città o paese <mi|ci> [leggi|leggete]?
[Aggiungi|Aggiungete] una parola che si capisce solo da quelle parti.

engage
Che cosa ispira fiducia?
Per scegliere un professionista, [guardi|guardate] più il passaparola, i lavori fatti o i modi?
A volte decide un dettaglio minuscolo.

engage
Mezz’ora di lezione senza appunti
Su quale argomento [potresti|potreste] parlare a braccio?
Più è insolito, più viene voglia di ascoltare.

engage
Agenda, telefono o tutto a mente?
Ognuno tiene a bada gli impegni come può. Qual è il [tuo|vostro] metodo?
Scrivere una cosa già fatta solo per spuntarla è consentito.

teach
Come avere una risposta utile al primo colpo
In una richiesta, [indica|indicate] che cosa [ti|vi] serve, per quale scopo ed entro quando.
Quelle poche righe risparmiano giorni di messaggi.

teach
Una buona recensione racconta un dettaglio
«Tutto perfetto» fa piacere, ma dire che cosa si cercava e com’è andata aiuta gli altri a scegliere.
Bastano due frasi.

teach
Due prezzi si confrontano a parità di contenuto
Prima di decidere, [controlla|controllate] che cosa comprende ciascuno, in che tempi e che cosa è a parte.
La differenza sta spesso in quello che non è scritto.

teach
Un esempio spiega più di dieci aggettivi
«Semplice» ha un significato diverso per ogni persona. Una foto o un link evitano i malintesi.
Mostrare quello che non piace aiuta altrettanto.

teach
Le date importanti si preparano a ritroso
Si parte dal giorno fissato, si toglie il tempo di ogni passaggio e si lascia margine agli imprevisti.
Quello che dipende da altre persone viene per primo.

teach
La domanda da fare a chi è del mestiere
«Qual è l’errore più comune all’inizio?» La risposta riassume anni di pratica in un minuto.
E quasi tutti rispondono volentieri.

teach
Per imparare, meglio poco e spesso
Un quarto d’ora più volte a settimana rende di solito più di un pomeriggio intero ogni tanto.
[Conserva|Conservate] il primo tentativo: misurerà la strada fatta.

teach
Le recensioni di mezzo sono le più istruttive
Quelle da tre o quattro stelle spiegano spesso con calma sia i pregi sia i difetti.
[Guarda|Guardate] soprattutto le più recenti e quello che si ripete.

teach
Patti chiari, amicizia lunga
Dopo un accordo a voce, un breve messaggio con il cosa e il quando evita due versioni diverse.
Richiede un minuto e fa stare tutti più tranquilli.

story
Quello che sembra facile ha richiesto tempo
Dietro un gesto rapido e sicuro ci sono molti tentativi lenti e impacciati.
La pratica ha il vizio di cancellare le proprie tracce.

story
La gavetta l’hanno fatta tutti
Chi oggi conosce un mestiere ha avuto un primo giorno e una domanda che non osava fare.
Ricordarlo aiuta a spiegare le cose con più calma.

story
Il dettaglio che quasi nessuno noterà
Si potrebbe lasciarlo com’è. Ma chi l’ha fatto sa che è lì.
Il lavoro a regola d’arte sta tutto in quell’ultimo controllo.

story
La maggior parte dei giorni non finisce in foto
Si prepara, si riordina, si risponde, si corregge e si ricomincia.
Tutto quello che poi vale la pena mostrare nasce da lì.

story
Un grazie può raddrizzare una settimana
Si scrive in dieci secondi e chi lo riceve lo rilegge più volte.
A chi trova quel momento per il lavoro degli altri: conta moltissimo.

story
Le idee non rispettano gli orari
Si nascondono per tutto il pomeriggio e spuntano sotto la doccia o prima di dormire.
A volte fare due passi è il modo più rapido per andare avanti.

story
Certe cose le insegna solo un errore
Si possono leggere cento volte, ma si imparano il giorno in cui tocca rifare tutto.
Con il tempo, questa collezione prende il nome di esperienza.

story
«Conosco io la persona giusta»
Tanti progetti vanno avanti grazie a questa frase, detta davanti a un caffè.
Chi consiglia qualcuno ci mette la faccia, e quella fiducia va trattata bene.

soft_sell
Chiedere non costa nulla
Se qualcosa qui [ti|vi] interessa, [scrivi|scrivete]<mi|ci> e ne parliamo.
Per cominciare basta un «buongiorno, avrei una domanda».

soft_sell
Le idee ancora vaghe sono benvenute
Non serve avere tutto chiaro per mandare un messaggio. [Racconta|Raccontate]<mi|ci> a che punto [sei|siete].
Il resto, di solito, viene fuori parlando.

soft_sell
Sarà quello che [cerchi|cercate]?
[Spiega|Spiegate]<mi|ci> che cosa [ti|vi] serve e [ti|vi] <dirò|diremo> con sincerità se <posso|possiamo> dare una mano.
Per togliersi il dubbio basta un messaggio.

soft_sell
Per chi legge in silenzio da un po’
Grazie di essere qui. Quando [vorrai|vorrete] saperne di più, basterà <scrivermi|scriverci>.
Senza nessuna fretta.

soft_sell
In un post non ci sta tutto
Se [ti|vi] manca qualche dettaglio su quello che <faccio|facciamo>, [chiedi|chiedete] pure.
È un argomento di cui <parlo|parliamo> sempre volentieri.

soft_sell
Qualcosa in programma per i prossimi mesi?
Se [pensi|pensate] che <io possa|possiamo> essere d’aiuto, questo è un buon momento per parlarne.
Muovendosi per tempo, c’è sempre più scelta.

soft_sell
Quel messaggio sempre rimandato a domani
Se [avevi|avevate] in mente di <scrivermi|scriverci>, ecco un promemoria gentile.
Due righe sono già un buon inizio.
`);

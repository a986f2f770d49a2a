import type { Angle } from '../../../../domain/writing/nicheContent';

export const generalAngles: Angle[] = [
  {
    postType: 'engage',
    hook: 'Come [hai|avete] scoperto questo profilo?',
    lines: [
      'Passaparola, una ricerca o puro caso? <Mi|Ci> piacerebbe saperlo.',
      'Se è merito di qualcuno, quella persona si è guadagnata un caffè.',
    ],
  },
  {
    postType: 'engage',
    hook: 'La domanda che sembra troppo banale',
    lines: [
      'Che cosa [hai|avete] sempre voluto sapere su quello che <faccio|facciamo>?',
      'Di sicuro se lo chiede anche qualcun altro.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Dietro le quinte o risultato finale?',
    lines: [
      'C’è chi ama seguire ogni passaggio e chi salta subito alla fine. Che cosa [preferisci|preferite]?',
      'La risposta <mi|ci> aiuta a scegliere che cosa mostrare.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Si cercano buone notizie',
    lines: [
      'Che cosa [ti|vi] è andato bene negli ultimi giorni, anche di piccolo?',
      'Trovare parcheggio al primo giro conta.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Il mestiere dei sogni a otto anni',
    lines: [
      'Qual era il [tuo|vostro], e quanto somiglia a quello che [fai|fate] oggi?',
      'Le svolte impreviste sono spesso la parte migliore.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Oggi la giornata ha un’ora in omaggio',
    lines: [
      'Vietato usarla per lavorare o fare le pulizie. Come la [passi|passate]?',
      'La pennichella è una risposta valida.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Un consiglio che è servito davvero',
    lines: [
      'Quale [segui|seguite] ancora dopo anni, e da chi è arrivato?',
      'Valgono anche i proverbi in dialetto.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Con la musica o in silenzio?',
    lines: [
      'Quando una cosa richiede tutta la [tua|vostra] attenzione, che cosa si sente in sottofondo?',
      'I suggerimenti sono benvenuti.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Facciamo l’appello',
    lines: [
      'Da quale città o paese <mi|ci> [leggi|leggete]?',
      '[Aggiungi|Aggiungete] una parola che si capisce solo da quelle parti.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Che cosa ispira fiducia?',
    lines: [
      'Per scegliere un professionista, [guardi|guardate] più il passaparola, i lavori fatti o i modi?',
      'A volte decide un dettaglio minuscolo.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Mezz’ora di lezione senza appunti',
    lines: [
      'Su quale argomento [potresti|potreste] parlare a braccio?',
      'Più è insolito, più viene voglia di ascoltare.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Agenda, telefono o tutto a mente?',
    lines: [
      'Ognuno tiene a bada gli impegni come può. Qual è il [tuo|vostro] metodo?',
      'Scrivere una cosa già fatta solo per spuntarla è consentito.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Come avere una risposta utile al primo colpo',
    lines: [
      'In una richiesta, [indica|indicate] che cosa [ti|vi] serve, per quale scopo ed entro quando.',
      'Quelle poche righe risparmiano giorni di messaggi.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Una buona recensione racconta un dettaglio',
    lines: [
      '«Tutto perfetto» fa piacere, ma dire che cosa si cercava e com’è andata aiuta gli altri a scegliere.',
      'Bastano due frasi.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Due prezzi si confrontano a parità di contenuto',
    lines: [
      'Prima di decidere, [controlla|controllate] che cosa comprende ciascuno, in che tempi e che cosa è a parte.',
      'La differenza sta spesso in quello che non è scritto.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Un esempio spiega più di dieci aggettivi',
    lines: [
      '«Semplice» ha un significato diverso per ogni persona. Una foto o un link evitano i malintesi.',
      'Mostrare quello che non piace aiuta altrettanto.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Le date importanti si preparano a ritroso',
    lines: [
      'Si parte dal giorno fissato, si toglie il tempo di ogni passaggio e si lascia margine agli imprevisti.',
      'Quello che dipende da altre persone viene per primo.',
    ],
  },
  {
    postType: 'teach',
    hook: 'La domanda da fare a chi è del mestiere',
    lines: [
      '«Qual è l’errore più comune all’inizio?» La risposta riassume anni di pratica in un minuto.',
      'E quasi tutti rispondono volentieri.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Per imparare, meglio poco e spesso',
    lines: [
      'Un quarto d’ora più volte a settimana rende di solito più di un pomeriggio intero ogni tanto.',
      '[Conserva|Conservate] il primo tentativo: misurerà la strada fatta.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Le recensioni di mezzo sono le più istruttive',
    lines: [
      'Quelle da tre o quattro stelle spiegano spesso con calma sia i pregi sia i difetti.',
      '[Guarda|Guardate] soprattutto le più recenti e quello che si ripete.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Patti chiari, amicizia lunga',
    lines: [
      'Dopo un accordo a voce, un breve messaggio con il cosa e il quando evita due versioni diverse.',
      'Richiede un minuto e fa stare tutti più tranquilli.',
    ],
  },
  {
    postType: 'story',
    hook: 'Quello che sembra facile ha richiesto tempo',
    lines: [
      'Dietro un gesto rapido e sicuro ci sono molti tentativi lenti e impacciati.',
      'La pratica ha il vizio di cancellare le proprie tracce.',
    ],
  },
  {
    postType: 'story',
    hook: 'La gavetta l’hanno fatta tutti',
    lines: [
      'Chi oggi conosce un mestiere ha avuto un primo giorno e una domanda che non osava fare.',
      'Ricordarlo aiuta a spiegare le cose con più calma.',
    ],
  },
  {
    postType: 'story',
    hook: 'Il dettaglio che quasi nessuno noterà',
    lines: [
      'Si potrebbe lasciarlo com’è. Ma chi l’ha fatto sa che è lì.',
      'Il lavoro a regola d’arte sta tutto in quell’ultimo controllo.',
    ],
  },
  {
    postType: 'story',
    hook: 'La maggior parte dei giorni non finisce in foto',
    lines: [
      'Si prepara, si riordina, si risponde, si corregge e si ricomincia.',
      'Tutto quello che poi vale la pena mostrare nasce da lì.',
    ],
  },
  {
    postType: 'story',
    hook: 'Un grazie può raddrizzare una settimana',
    lines: [
      'Si scrive in dieci secondi e chi lo riceve lo rilegge più volte.',
      'A chi trova quel momento per il lavoro degli altri: conta moltissimo.',
    ],
  },
  {
    postType: 'story',
    hook: 'Le idee non rispettano gli orari',
    lines: [
      'Si nascondono per tutto il pomeriggio e spuntano sotto la doccia o prima di dormire.',
      'A volte fare due passi è il modo più rapido per andare avanti.',
    ],
  },
  {
    postType: 'story',
    hook: 'Certe cose le insegna solo un errore',
    lines: [
      'Si possono leggere cento volte, ma si imparano il giorno in cui tocca rifare tutto.',
      'Con il tempo, questa collezione prende il nome di esperienza.',
    ],
  },
  {
    postType: 'story',
    hook: '«Conosco io la persona giusta»',
    lines: [
      'Tanti progetti vanno avanti grazie a questa frase, detta davanti a un caffè.',
      'Chi consiglia qualcuno ci mette la faccia, e quella fiducia va trattata bene.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Chiedere non costa nulla',
    lines: [
      'Se qualcosa qui [ti|vi] interessa, [scrivi|scrivete]<mi|ci> e ne parliamo.',
      'Per cominciare basta un «buongiorno, avrei una domanda».',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Le idee ancora vaghe sono benvenute',
    lines: [
      'Non serve avere tutto chiaro per mandare un messaggio. [Racconta|Raccontate]<mi|ci> a che punto [sei|siete].',
      'Il resto, di solito, viene fuori parlando.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Sarà quello che [cerchi|cercate]?',
    lines: [
      '[Spiega|Spiegate]<mi|ci> che cosa [ti|vi] serve e [ti|vi] <dirò|diremo> con sincerità se <posso|possiamo> dare una mano.',
      'Per togliersi il dubbio basta un messaggio.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Per chi legge in silenzio da un po’',
    lines: [
      'Grazie di essere qui. Quando [vorrai|vorrete] saperne di più, basterà <scrivermi|scriverci>.',
      'Senza nessuna fretta.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'In un post non ci sta tutto',
    lines: [
      'Se [ti|vi] manca qualche dettaglio su quello che <faccio|facciamo>, [chiedi|chiedete] pure.',
      'È un argomento di cui <parlo|parliamo> sempre volentieri.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Qualcosa in programma per i prossimi mesi?',
    lines: [
      'Se [pensi|pensate] che <io possa|possiamo> essere d’aiuto, questo è un buon momento per parlarne.',
      'Muovendosi per tempo, c’è sempre più scelta.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Quel messaggio sempre rimandato a domani',
    lines: [
      'Se [avevi|avevate] in mente di <scrivermi|scriverci>, ecco un promemoria gentile.',
      'Due righe sono già un buon inizio.',
    ],
  },
];

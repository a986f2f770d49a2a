import type { NicheContent } from '../../../../domain/writing/nicheContent';

export const occasionAngles: NicheContent['occasionAngles'] = {
  newYear: [
    {
      postType: 'engage',
      hook: 'Buon anno!',
      lines: [
        'Con il calendario nuovo di zecca, che cosa [ti|vi] piacerebbe fare per la prima volta?',
        'Contano anche i propositi piccoli.',
      ],
    },
    {
      postType: 'story',
      hook: 'L’anno comincia piano',
      lines: [
        'Strade silenziose, avanzi del cenone e dodici mesi davanti. Tanti auguri!',
        'Che porti salute, buona compagnia e tempo per godersela.',
      ],
    },
  ],
  valentines: [
    {
      postType: 'engage',
      hook: 'L’amore si vede dalle piccole cose',
      lines: [
        'A San Valentino, quale gesto di tutti i giorni vale per [te|voi] una dichiarazione?',
        'Lasciare l’ultimo boccone vale doppio.',
      ],
    },
    {
      postType: 'story',
      hook: 'Oggi c’è posto per ogni tipo di amore',
      lines: [
        'Quello di coppia, di famiglia e degli amici che rispondono a qualsiasi ora. Buon San Valentino!',
        'È un bel giorno per dirlo ad alta voce.',
      ],
    },
  ],
  womensDay: [
    {
      postType: 'engage',
      hook: 'Una donna che [ti|vi] ha aperto la strada',
      lines: [
        'In questo 8 marzo, chi [vuoi|volete] ricordare e che cosa [ti|vi] ha insegnato?',
        'Certe storie meritano di essere raccontate più spesso.',
      ],
    },
    {
      postType: 'story',
      hook: 'L’8 marzo dura più di una mimosa',
      lines: [
        'Molti diritti che oggi sembrano ovvi esistono perché delle donne hanno insistito.',
        'Questa giornata è per loro e per la parità che ancora manca.',
      ],
    },
  ],
  easter: [
    {
      postType: 'engage',
      hook: 'Fondente o al latte?',
      lines: [
        'È arrivato il momento di rompere l’uovo. Quale vince a casa [tua|vostra]? Buona Pasqua!',
        'Chi punta solo alla sorpresa può ammetterlo.',
      ],
    },
    {
      postType: 'story',
      hook: 'Pasqua con chi [vuoi|volete]',
      lines: [
        'Che sia una tavolata o un pranzo per due, l’augurio è di passarla in buona compagnia.',
        'Buona Pasqua, e che avanzi qualcosa per Pasquetta.',
      ],
    },
  ],
  earthDay: [
    {
      postType: 'engage',
      hook: 'Un angolo di pianeta da custodire',
      lines: [
        'Nella Giornata della Terra, quale paesaggio [vorresti|vorreste] sapere intatto tra cent’anni?',
        'Vale anche il parco sotto casa.',
      ],
    },
    {
      postType: 'story',
      hook: 'Le vecchie abitudini fanno bene alla Terra',
      lines: [
        'Riparare, riusare, non buttare il pane: in tante case si faceva prima che avesse un nome.',
        'La Giornata della Terra è una buona occasione per ricominciare.',
      ],
    },
  ],
  mothersDay: [
    {
      postType: 'engage',
      hook: 'La mamma aveva ragione',
      lines: [
        'Su che cosa, alla fine, [hai|avete] dovuto ammetterlo?',
        'Auguri a tutte le mamme, che lo sapevano dall’inizio.',
      ],
    },
    {
      postType: 'story',
      hook: '«Hai mangiato?» è una dichiarazione d’amore',
      lines: [
        'Auguri alle mamme e a chi si prende cura di qualcuno come una mamma.',
        'E un abbraccio a chi oggi sente la mancanza della sua.',
      ],
    },
  ],
  fathersDay: [
    {
      postType: 'engage',
      hook: 'Cose che si ereditano da un papà',
      lines: [
        'Per la Festa del papà: quale insegnamento, mania o pessima battuta [hai|avete] preso da lui?',
        'Vale anche per chi ha ricoperto quel ruolo.',
      ],
    },
    {
      postType: 'story',
      hook: 'Certi padri lo dicono a modo loro',
      lines: [
        '«Fai uno squillo quando arrivi» vuol dire anche «ti voglio bene». Auguri a tutti i papà!',
        'Un abbraccio a chi oggi festeggia e a chi ricorda.',
      ],
    },
  ],
  halloween: [
    {
      postType: 'engage',
      hook: 'Una storia dell’orrore in poche parole',
      lines: [
        'È Halloween: quale frase di tutti i giorni [ti|vi] fa venire i brividi?',
        'Per rompere il ghiaccio: «C’è una raccomandata da ritirare».',
      ],
    },
    {
      postType: 'engage',
      hook: 'Dolcetto, scherzetto o divano?',
      lines: [
        'Ognuno vive Halloween a modo suo. Qual è il [tuo|vostro] programma per stasera?',
        'Anche ignorare il citofono è un programma.',
      ],
    },
  ],
  blackFriday: [
    {
      postType: 'engage',
      hook: 'I soldi spesi meglio',
      lines: [
        'In pieno Black Friday, che cosa [hai|avete] comprato anni fa e [usi|usate] ancora?',
        'Sono questi i consigli più utili della giornata.',
      ],
    },
    {
      postType: 'teach',
      hook: 'Una domanda utile per il Black Friday',
      lines: [
        '«Lo vorrei anche senza sconto?» Se la risposta è sì, probabilmente è un buon acquisto.',
        'Una lista scritta prima di guardare aiuta parecchio.',
      ],
    },
  ],
  christmas: [
    {
      postType: 'story',
      hook: 'Buon Natale!',
      lines: [
        'Che oggi non manchino sedie prese in prestito, risate e motivi per restare a tavola.',
        'E un abbraccio più forte a chi ha qualcuno lontano.',
      ],
    },
    {
      postType: 'engage',
      hook: 'Panettone o pandoro?',
      lines: [
        'È Natale e la domanda non si può più rimandare. Da che parte [stai|state]?',
        'Tanti auguri anche a chi toglie i canditi uno per uno.',
      ],
    },
  ],
  newYearsEve: [
    {
      postType: 'engage',
      hook: 'Lenticchie, qualcosa di rosso o tutti e due?',
      lines: [
        'Ogni casa saluta l’anno con il suo rito. Quale non mancherà stasera da [te|voi]?',
        'Nel dubbio, conviene farli tutti.',
      ],
    },
    {
      postType: 'story',
      hook: 'Ultima pagina del calendario',
      lines: [
        'Ci sono stati giorni da incorniciare e giorni da archiviare. Grazie della compagnia fin qui.',
        'Buona fine e buon principio!',
      ],
    },
  ],
  other: [
    {
      postType: 'engage',
      hook: '{occasion}: [ti|vi] dice qualcosa?',
      lines: [
        'C’è chi segna la data in agenda e chi la scopre il giorno stesso. E [tu|voi]?',
        '<Mi|Ci> farà piacere leggerlo.',
      ],
    },
    {
      postType: 'engage',
      hook: 'Oggi sul calendario: {occasion}',
      lines: [
        'Qual è la prima cosa che [ti|vi] viene in mente con questa data?',
        'Basta una parola.',
      ],
    },
    {
      postType: 'engage',
      hook: '{occasion}: a chi [pensi|pensate] oggi?',
      lines: [
        'Certe date fanno tornare subito in mente una persona.',
        'Può essere il momento giusto per farsi sentire.',
      ],
    },
    {
      postType: 'story',
      hook: '{occasion}: un motivo per fermarsi',
      lines: [
        'Le settimane volano e date come questa aiutano ad alzare lo sguardo.',
        'Che oggi resti un momento per pensarci.',
      ],
    },
    {
      postType: 'engage',
      hook: '{occasion}: spazio ai ricordi',
      lines: [
        '[Hai|Avete] una storia legata a questa giornata?',
        'Gli aneddoti piccoli sono spesso i migliori.',
      ],
    },
    {
      postType: 'story',
      hook: 'Non è un giorno qualunque: {occasion}',
      lines: [
        'Ogni persona le dà un significato diverso, ed è questo a renderla interessante.',
        'Qualunque sia il [tuo|vostro], buona giornata.',
      ],
    },
  ],
};

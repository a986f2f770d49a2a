import type { NicheContent } from '../../../../domain/writing/nicheContent';
import { parseAngles } from '../../parseAngles';

export const occasionAngles: NicheContent['occasionAngles'] = {
  newYear: parseAngles(`
engage
Buon anno!
Con il calendario nuovo di zecca, che cosa [ti|vi] piacerebbe fare per la prima volta?
Contano anche i propositi piccoli.

story
L’anno comincia piano
Strade silenziose, avanzi del cenone e dodici mesi davanti. Tanti auguri!
Che porti salute, buona compagnia e tempo per godersela.
`),
  valentines: parseAngles(`
engage
L’amore si vede dalle piccole cose
A San Valentino, quale gesto di tutti i giorni vale per [te|voi] una dichiarazione?
Lasciare l’ultimo boccone vale doppio.

story
Oggi c’è posto per ogni tipo di amore
Quello di coppia, di famiglia e degli amici che rispondono a qualsiasi ora. Buon San Valentino!
È un bel giorno per dirlo ad alta voce.
`),
  womensDay: parseAngles(`
engage
Una donna che [ti|vi] ha aperto la strada
In questo 8 marzo, chi [vuoi|volete] ricordare e che cosa [ti|vi] ha insegnato?
Certe storie meritano di essere raccontate più spesso.

story
L’8 marzo dura più di una mimosa
Molti diritti che oggi sembrano ovvi esistono perché delle donne hanno insistito.
Questa giornata è per loro e per la parità che ancora manca.
`),
  easter: parseAngles(`
engage
Fondente o al latte?
È arrivato il momento di rompere l’uovo. Quale vince a casa [tua|vostra]? Buona Pasqua!
Chi punta solo alla sorpresa può ammetterlo.

story
Pasqua con chi [vuoi|volete]
Che sia una tavolata o un pranzo per due, l’augurio è di passarla in buona compagnia.
Buona Pasqua, e che avanzi qualcosa per Pasquetta.
`),
  earthDay: parseAngles(`
engage
Un angolo di pianeta da custodire
Nella Giornata della Terra, quale paesaggio [vorresti|vorreste] sapere intatto tra cent’anni?
Vale anche il parco sotto casa.

story
Le vecchie abitudini fanno bene alla Terra
Riparare, riusare, non buttare il pane: in tante case si faceva prima che avesse un nome.
La Giornata della Terra è una buona occasione per ricominciare.
`),
  mothersDay: parseAngles(`
engage
La mamma aveva ragione
Su che cosa, alla fine, [hai|avete] dovuto ammetterlo?
Auguri a tutte le mamme, che lo sapevano dall’inizio.

story
«Hai mangiato?» è una dichiarazione d’amore
Auguri alle mamme e a chi si prende cura di qualcuno come una mamma.
E un abbraccio a chi oggi sente la mancanza della sua.
`),
  fathersDay: parseAngles(`
engage
Cose che si ereditano da un papà
Per la Festa del papà: quale insegnamento, mania o pessima battuta [hai|avete] preso da lui?
Vale anche per chi ha ricoperto quel ruolo.

story
Certi padri lo dicono a modo loro
«Fai uno squillo quando arrivi» vuol dire anche «ti voglio bene». Auguri a tutti i papà!
Un abbraccio a chi oggi festeggia e a chi ricorda.
`),
  halloween: parseAngles(`
engage
Una storia dell’orrore in poche parole
È Halloween: quale frase di tutti i giorni [ti|vi] fa venire i brividi?
Per rompere il ghiaccio: «C’è una raccomandata da ritirare».

engage
Dolcetto, scherzetto o divano?
Ognuno vive Halloween a modo suo. Qual è il [tuo|vostro] programma per stasera?
Anche ignorare il citofono è un programma.
`),
  blackFriday: parseAngles(`
engage
I soldi spesi meglio
In pieno Black Friday, che cosa [hai|avete] comprato anni fa e [usi|usate] ancora?
Sono questi i consigli più utili della giornata.

teach
Una domanda utile per il Black Friday
«Lo vorrei anche senza sconto?» Se la risposta è sì, probabilmente è un buon acquisto.
Una lista scritta prima di guardare aiuta parecchio.
`),
  christmas: parseAngles(`
story
Buon Natale!
Che oggi non manchino sedie prese in prestito, risate e motivi per restare a tavola.
E un abbraccio più forte a chi ha qualcuno lontano.

engage
Panettone o pandoro?
È Natale e la domanda non si può più rimandare. Da che parte [stai|state]?
Tanti auguri anche a chi toglie i canditi uno per uno.
`),
  newYearsEve: parseAngles(`
engage
Lenticchie, qualcosa di rosso o tutti e due?
Ogni casa saluta l’anno con il suo rito. Quale non mancherà stasera da [te|voi]?
Nel dubbio, conviene farli tutti.

story
Ultima pagina del calendario
Ci sono stati giorni da incorniciare e giorni da archiviare. Grazie della compagnia fin qui.
Buona fine e buon principio!
`),
  other: parseAngles(`
engage
{occasion}: [ti|vi] dice qualcosa?
C’è chi segna la data in agenda e chi la scopre il giorno stesso. E [tu|voi]?
<Mi|Ci> farà piacere leggerlo.

engage
Oggi sul calendario: {occasion}
Qual è la prima cosa che [ti|vi] viene in mente con questa data?
Basta una parola.

engage
{occasion}: a chi [pensi|pensate] oggi?
Certe date fanno tornare subito in mente una persona.
Può essere il momento giusto per farsi sentire.

story
{occasion}: un motivo per fermarsi
Le settimane volano e date come questa aiutano ad alzare lo sguardo.
Che oggi resti un momento per pensarci.

engage
{occasion}: spazio ai ricordi
[Hai|Avete] una storia legata a questa giornata?
Gli aneddoti piccoli sono spesso i migliori.

story
Non è un giorno qualunque: {occasion}
Ogni persona le dà un significato diverso, ed è questo a renderla interessante.
Qualunque sia il [tuo|vostro], buona giornata.
`),
};

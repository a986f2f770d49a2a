import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const foodSubjects: SubjectGroup[] = [
  {
    nicheIds: ['bakery', 'cafe', 'restaurant', 'cooking'],
    tradeCues: splitList(
      'catering, gastronom*, food*, pizz*, macell*, cioccolat*, gelat*, caseific*, pastific*, agritur*',
    ),
    subjects: parseSubjects(`
lievito madre, pasta madre
Il lievito madre non ha fretta
Crosta o mollica?
Il sapore del tempo si sente al primo morso.
Farina, acqua e attesa: ogni volta sembra una piccola magia.
Un lievitato si taglia solo quando è ben freddo.

pane, pagnotta, filone
Niente batte il profumo del pane
La punta del pane: contesa o lasciata lì?
Un filo d’olio ed è già merenda.
La crosta che canta appena sfornata non stanca mai.
Il pane si conserva in un sacchetto di carta, mai in frigo.

cornetto, brioche, croissant
Vale ogni singola briciola
Vuoto, crema o marmellata?
Con un caffè accanto, la giornata parte bene.
Dietro ogni strato ci sono una piega e tanta pazienza.
Tre minuti in forno ridanno fragranza. Il microonde la toglie.

focaccia
Per la focaccia è sempre l’ora giusta
Alta e soffice o bassa e croccante?
Difficile farla arrivare intera fino a casa.
Affondare le dita nell’impasto resta il gesto più bello.
Quella del giorno prima rinasce con due minuti in padella.

torta
Per una fetta c’è sempre posto
Quale torta sa di infanzia?
Non serve un’occasione per tirare fuori i piattini.
Il silenzio al primo assaggio è il complimento migliore.
Per fette precise, la lama va pulita a ogni taglio.

crostata, frolla
La frolla che sa di casa
Meglio il bordo o il centro?
Colazione o merenda, va bene sempre.
Il profumo di burro arriva prima del timer.
La frolla si lavora poco e riposa in frigo.

panettone, pandoro
Il profumo delle feste
Panettone o pandoro?
Basta aprirlo e la tavola si riempie.
I grandi lievitati decidono loro quando si dorme.
Mezz’ora in un posto tiepido prima del taglio risveglia i profumi.

biscotti, cantucci
Un biscotto tira l’altro
Il biscotto si inzuppa oppure no?
La merenda è già decisa.
La parte difficile è aspettare che la teglia si raffreddi.
In una scatola di latta restano friabili più a lungo.

gelato, sorbetto
Per il gelato c’è sempre spazio
Cono o coppetta?
La scusa migliore per fare due passi.
Scegliere i gusti è una cosa seria a ogni età.
Qualche minuto fuori dal freezer e il sapore si sente di più.

tiramisù
Tiramisù: il nome dice tutto
Savoiardi ben inzuppati o appena bagnati?
Si ordina per dividerlo, poi ci si ripensa.
La spolverata di cacao è sempre il momento più bello.
Dopo una notte in frigo è ancora più buono.

caffè, espresso, cappuccino
Prima di tutto, un caffè
A che ora arriva il primo caffè?
Cinque minuti che rimettono in ordine la giornata.
Il profumo del macinato fresco fa sempre effetto.
Il caffè si conserva ben chiuso, lontano da luce e calore.

colazione, brunch
Il buongiorno si vede a colazione
Colazione dolce o salata?
Un buon motivo per uscire dalle coperte.
Il tintinnio delle tazzine è la sveglia più gentile.
Dieci minuti da seduti cambiano il sapore della mattina.

pizza
La pizza mette tutti d’accordo
Il cornicione si mangia o si lascia?
E la cena è risolta.
Vedere l’impasto gonfiarsi in forno è sempre uno spettacolo.
La fetta avanzata si scalda in padella, così torna croccante.

pasta fresca, tortellini, ravioli, tagliatelle
La pasta fresca sa di domenica
Qual è il formato del cuore?
Il tempo di far bollire l’acqua ed è festa.
La sfoglia giusta si riconosce con le mani.
La pasta fresca cuoce in fretta: il condimento va preparato prima.

gnocchi
Gnocchi, e non solo il giovedì
Gnocchi al pomodoro o burro e salvia?
La scarpetta è già in programma.
Quando salgono a galla, tutti a tavola.
Gli gnocchi si scolano con la schiumarola appena salgono a galla.

bistecca, costata, tagliata, grigliata
Qui si accende la griglia
Al sangue o ben cotta?
Mancano solo un contorno e la compagnia.
Attorno alla griglia hanno tutti un parere.
Dopo la cottura, la carne riposa qualche minuto prima del taglio.

cioccolatini, praline
Un cioccolatino tira l’altro
Fondente o al latte?
Da regalare, se si riesce a non aprire la scatola.
Con il cioccolato, un grado fa la differenza.
Il cioccolato si conserva al fresco, lontano dagli odori.

menu
Tutti a tavola
Dal menu si sceglie al volo o si legge tutto?
Basta portare l’appetito.
Un menu nasce da tanti assaggi.
Allergie e intolleranze vanno segnalate per tempo.

risotto
Il risotto merita l’attesa
All’onda o più compatto?
Un piatto che chiede solo di sedersi con calma.
Durante la mantecatura non si parla.
Si manteca a fuoco spento, con il burro ben freddo.

formaggio, formaggi, pecorino, parmigiano
Il formaggio chiude in bellezza
Fresco o stagionato?
Un po’ di pane ed è già una cena.
C’è sempre chi ne taglia un altro pezzetto, solo per pareggiare.
Va tolto dal frigo mezz’ora prima di servirlo.`),
  },
  {
    nicheIds: ['restaurant', 'cafe'],
    tradeCues: splitList('vino, vini, enotec*, cantina, vitivin*, birr*, pub'),
    subjects: parseSubjects(`
vino, vendemmia
Ogni vino racconta un’annata
Rosso, bianco o bollicine?
Manca solo la compagnia giusta.
In una bottiglia c’è un anno intero di sole e di pioggia.
Un bianco troppo freddo perde i suoi profumi.

aperitivo, spritz
È quasi ora dell’aperitivo
Olive, patatine o tagliere?
Il modo migliore per chiudere la giornata.
Si dice sempre mezz’ora, poi si fa sera.
Con tanto ghiaccio il bicchiere resta freddo e si annacqua meno.

birra
Ci sta una birra?
Chiara, ambrata o scura?
Mancano solo gli amici.
Quattro ingredienti, e mai due birre uguali.
Le bottiglie si conservano in piedi, al buio.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('apicolt*, miele, api'),
    subjects: parseSubjects(`
miele, smielatura
Un paesaggio intero in un vasetto
Miele liquido o cristallizzato?
Un cucchiaino e la colazione cambia.
Ogni raccolto ha il sapore dei fiori della sua stagione.
Se cristallizza è normale: basta un bagnomaria tiepido.

api, arnia, alveare, sciame
Qui c’è un gran ronzio
Cosa [vorresti|vorreste] sapere sulle api?
Dietro ogni vasetto ci sono migliaia di voli.
Davanti a un’arnia si impara a muoversi piano.
Un piattino d’acqua con dei sassi fa bere le api in sicurezza.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('agricol*, fruttiv*, ortofrutt*, frantoio, olio, olivic*'),
    subjects: parseSubjects(`
olio, olive
Tutto comincia dagli ulivi
Olio delicato o che pizzica?
Basta una fetta di pane.
Un anno di lavoro si gioca nei giorni della raccolta.
L’olio si conserva ben chiuso, lontano da luce e calore.

verdura, ortaggi, frutta, cassetta
Il menu lo decide la stagione
Quale primizia [aspetti|aspettate] tutto l’anno?
Con la materia prima giusta, cucinare è più facile.
Ogni stagione ha i suoi colori.
Frutta e verdura si lavano solo al momento di usarle.`),
  },
];

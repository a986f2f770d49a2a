import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const creativeSubjects: SubjectGroup[] = [
  {
    nicheIds: ['fashion'],
    tradeCues: splitList('sartori*, abbigliamento, vintage'),
    subjects: parseSubjects(`
abito, vestito
L’abito giusto si sente subito
Con le sneakers o con le scarpe eleganti?
Un dubbio in meno davanti all’armadio.
Quello giusto si riconosce dal sorriso allo specchio.
Un abito si prova con le scarpe che lo accompagneranno.

cappotto, giacca, piumino
Il capospalla fa metà del look
Colori neutri o un tocco acceso?
Quello giusto si indossa per anni.
È la prima cosa che si vede e l’ultima che si indossa.
Un capospalla si prova con sotto il maglione più spesso.

jeans, denim
Alla ricerca del jeans perfetto
Dritto, largo o aderente?
Quello giusto si rimette senza pensarci.
Il denim è tra le poche cose che migliorano invecchiando.
I jeans si lavano al rovescio, in acqua fredda.

maglione, cardigan, maglieria
Un abbraccio da indossare
Collo alto o girocollo?
Di quelli che non si vorrebbero più togliere.
La maglieria si sceglie prima con le mani.
La maglieria si asciuga in piano e si ripone piegata.

vintage, seconda mano
Lo stile ha una seconda vita
Qual è stato il [tuo|vostro] colpo migliore al mercatino?
Difficile incrociare lo stesso capo per strada.
Viene sempre da chiedersi dove siano stati prima.
Le taglie sono cambiate nel tempo: meglio fidarsi delle misure.

borsa, pochette
Una vita intera in una borsa
Qual è la cosa più strana finita in borsa?
Il dettaglio che completa tutto.
Pochi oggetti ci seguono così da vicino.
Imbottita di carta, una borsa riposta tiene la forma.`),
  },
  {
    nicheIds: ['handmade', 'fashion'],
    tradeCues: splitList('gioiell*, oraf*, bigiott*'),
    subjects: parseSubjects(`
gioiello, collana, bracciale, anello, orecchini
Piccolo, ma si nota subito
Oro o argento?
Da regalare, o da regalarsi senza motivo.
Gli oggetti più piccoli custodiscono i ricordi più grandi.
I gioielli si indossano per ultimi, dopo crema e profumo.`),
  },
  {
    nicheIds: ['handmade'],
    tradeCues: splitList('ceram*, candel*, sapon*, uncinetto, sartori*, ricam*, cucito'),
    subjects: parseSubjects(`
ceramica, tazza, ciotola, argilla
Terra, fuoco e due mani
[Hai|Avete] una tazza che nessun altro può toccare?
Un oggetto fatto a mano addolcisce ogni giorno.
All’apertura, l’ultima parola ce l’ha sempre il forno.
La ceramica non ama gli sbalzi di temperatura.

candela
Una candela cambia l’atmosfera
Note legnose, fiorite o dolci?
Un fiammifero e la serata comincia.
Alla cera non si può mettere fretta.
Uno stoppino accorciato prima di accendere fa meno fumo.

sapone, saponetta
Un piccolo lusso quotidiano
Quale profumo per la doccia del mattino?
Anche lavarsi le mani diventa un piacere.
Ogni taglio rivela un disegno diverso.
Il sapone dura di più se si asciuga tra un uso e l’altro.

uncinetto, lana, amigurumi, filati
Un punto dopo l’altro
Che colore per il prossimo lavoro?
In ogni pezzo ci sono ore di cura.
Ancora un giro, e la serata è volata.
Un campione evita di disfare tutto dopo.

ricamo, cucito
Ago, filo e pazienza
Tinta unita o fantasia?
Sono i piccoli punti a rendere unico un pezzo.
Anche scucire fa parte del mestiere.
Il tessuto va lavato prima, perché può restringersi.`),
  },
  {
    nicheIds: ['art'],
    tradeCues: splitList('tatua*, tattoo*, illustr*, grafic*'),
    subjects: parseSubjects(`
acquerello
L’acquerello fa di testa sua
Toni tenui o colori decisi?
Un po’ di luce da appendere al muro.
L’acqua fa metà del lavoro, quasi mai quella prevista.
Asciugando schiarisce: si può osare con il pigmento.

disegno, schizzo, illustrazione
Tutto parte da un segno
Matita, china o tavoletta?
Un’immagine arriva dove le parole si fermano.
Dietro un segno giusto ce ne sono tanti cancellati.
Guardare un disegno allo specchio ne rivela le sproporzioni.

tela, quadro, dipinto, pittura
All’inizio la tela era bianca
In un quadro, cosa [guardi|guardate] per prima cosa?
Un solo quadro può cambiare una stanza.
Il difficile è capire quando posare il pennello.
Un quadro va appeso lontano dal sole diretto.

tatuaggio, tatuaggi, tattoo, flash
Una storia a fior di pelle
Il prossimo tatuaggio, dove?
Quell’idea che torna sempre forse merita un disegno.
Affidare la propria pelle a qualcuno non è mai banale.
Prima della seduta servono una buona dormita e un pasto vero.`),
  },
  {
    nicheIds: ['photography'],
    tradeCues: splitList('videomak*, wedding'),
    subjects: parseSubjects(`
ritratto, servizio fotografico, shooting
Un ritratto che [ti|vi] somiglia
Davanti all’obiettivo: in posa o in fuga?
Non serve saper posare per avere belle foto.
Lo scatto migliore arriva spesso tra una posa e l’altra.
Un vestito comodo si vede subito anche in foto.

matrimonio, sposi, nozze
Un giorno che vola
Qual è il momento più emozionante di un matrimonio?
La giornata passa, le foto restano.
Gli attimi più belli non sono mai in scaletta.
Una lista delle foto di gruppo fa risparmiare molto tempo.

gravidanza, neonato, newborn
Attimi che passano in fretta
Quale foto di famiglia [riguardi|riguardate] più spesso?
Sono immagini che valgono di più ogni anno.
In queste sessioni nessuno guarda l’orologio.
I vestiti in tinta unita lasciano spazio ai volti.`),
  },
  {
    nicheIds: ['books'],
    tradeCues: splitList('scritt*, autore, autrice, editor*'),
    subjects: parseSubjects(`
romanzo
Ancora un capitolo, promesso
Quale romanzo [ti|vi] ha fatto fare le ore piccole?
Qualche ora altrove, senza lasciare il divano.
Certi personaggi restano ben oltre l’ultima pagina.
Una pagina a caso dice più della quarta di copertina.

giallo, thriller, noir
Un giallo, e addio sonno
[Indovini|Indovinate] il colpevole prima della fine?
Da iniziare quando non c’è la sveglia.
Gli indizi erano tutti lì, sotto gli occhi.
In una serie, l’ordine di uscita evita brutte anticipazioni.

fumetto, manga, graphic novel
Storie tra una vignetta e l’altra
Quale serie [hai|avete] riletto più volte?
Si apre per due pagine e si chiude alla fine.
Una tavola si legge in un attimo e si disegna in ore.
Una seconda lettura solo per i disegni svela mille dettagli.

firmacopie
Un libro, un incontro
Quale dedica [conservi|conservate] con più affetto?
Le pagine cambiano, dopo aver sentito la voce di chi le ha scritte.
Si scrive e si legge da soli, per questo incontrarsi vale doppio.
Una domanda preparata prima aiuta a rompere il ghiaccio.`),
  },
];

import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const homeSubjects: SubjectGroup[] = [
  {
    nicheIds: ['interior', 'realEstate'],
    tradeCues: splitList('falegnam*, ristruttur*, edil*, imbianchin*, restaur*'),
    subjects: parseSubjects(`
ristrutturazione, cantiere
Una casa che cambia volto
Da quale stanza [cominceresti|comincereste]?
Si può cambiare casa senza traslocare.
Prima della bella foto c’è sempre tanta polvere.
Nel budget va lasciato un margine per gli imprevisti.

carta da parati
Una parete con carattere
Fantasia discreta o grande decoro?
Una sola parete può trasformare la stanza.
Quando il disegno combacia è una gioia a parte.
I rotoli devono venire tutti dallo stesso lotto.

divano, soggiorno, salotto
Dove ci si ritrova tutti
Sul divano ognuno ha il suo posto fisso?
Un buon motivo per tornare a casa.
Una stanza riuscita è quella in cui ci si trattiene.
Prima di comprare un divano si misurano anche le porte.

lampada, illuminazione, lampadario
È tutta questione di luce
Lampadario o tante piccole luci?
Stessa stanza, tutta un’altra atmosfera.
È la sera che una casa si rivela.
Più punti luce ad altezze diverse scaldano l’ambiente.

rovere, legno, massello
Il legno ha sempre l’ultima parola
Legno chiaro o scuro?
Un materiale che invecchia insieme alla casa.
La venatura si accende alla prima mano di finitura.
Il massello va tenuto lontano dai termosifoni.`),
  },
  {
    nicheIds: ['realEstate'],
    tradeCues: splitList('mutui'),
    subjects: parseSubjects(`
appartamento, bilocale, trilocale, quadrilocale
E se fosse il prossimo indirizzo?
In una casa, cosa viene prima di tutto?
Le foto danno un’idea, la visita dà la risposta.
Spesso si capisce già dall’ingresso se è quella giusta.
I verbali di condominio anticipano i lavori in arrivo.

valutazione
Quanto vale davvero una casa?
Cosa dà più valore a una casa, secondo [te|voi]?
Conoscere il prezzo giusto aiuta a decidere con calma.
Dietro i metri quadri ci sono sempre dei ricordi.
I prezzi di vendita reali dicono più di quelli degli annunci.

prima casa, rogito, mutuo
Tutto comincia da un mazzo di chiavi
Qual è la prima cosa da fare in una casa nuova?
Ogni progetto parte da due chiacchiere.
Poche firme cambiano la vita come queste.
Meglio conoscere il budget, spese comprese, prima delle visite.`),
  },
  {
    nicheIds: ['plants'],
    tradeCues: splitList('fior*, giardin*, vivai*, agricol*'),
    subjects: parseSubjects(`
monstera, pothos, filodendro
Un angolo di giungla in casa
Quante piante vivono con [te|voi]?
Un po’ di verde e la stanza prende vita.
Una foglia nuova che si apre è l’evento della settimana.
Le foglie spolverate catturano meglio la luce.

orchidea
L’orchidea premia chi aspetta
[Hai|Avete] mai fatto rifiorire un’orchidea?
Fiori che fanno compagnia per settimane.
Mesi di niente, poi spunta uno stelo.
Sul fondo del coprivaso non deve mai restare acqua.

cactus, succulente, piante grasse
Piccole piante, gran carattere
[Annaffi|Annaffiate] troppo o troppo poco?
Si accontentano di un davanzale al sole.
Crescono piano, e ogni novità si nota.
Il terriccio deve asciugare del tutto tra un’annaffiatura e l’altra.

bouquet, peonie, tulipani, mazzo, ranuncoli, fiori recisi
Fiori, anche senza un motivo
Qual è il fiore a cui non si resiste?
Pochi steli e la stanza cambia umore.
I fiori dicono benissimo quello che non si osa dire.
In vaso, gambi accorciati e acqua fresca ogni due giorni.

orto, pomodori, semina
L’orto è una scuola di pazienza
Cosa [sogni|sognate] di coltivare?
Niente ha il sapore di ciò che è appena colto.
Ogni mattina si fa il giro per vedere cosa è cambiato.
Si annaffia alla base, meglio se al mattino.

talea
Da una pianta ne nasce un’altra
Talee in acqua o in terra?
Un rametto e la collezione cresce.
La prima radice fa sempre un certo effetto.
Si taglia appena sotto un nodo, con una lama pulita.`),
  },
  {
    nicheIds: ['pets'],
    tradeCues: splitList('toelett*, cinofil*, veterin*, cane, cani, gatt*, dog*'),
    subjects: parseSubjects(`
cucciolo
Piccole zampe, grande avventura
Qual è stato il primo guaio del [tuo|vostro] cucciolo?
Le buone abitudini nascono nei primi mesi.
Un cucciolo ha due velocità: a mille e addormentato.
Per imparare bastano due minuti, più volte al giorno.

gatto, gattino, micio
Qui comanda il gatto
Dove dorme davvero il [tuo|vostro] gatto?
Sua maestà merita qualche attenzione.
La fiducia di un gatto va conquistata, per questo vale tanto.
Molti gatti preferiscono bere lontano dalla ciotola del cibo.

toelettatura, bagnetto
Bellezza a quattro zampe
Il bagnetto: festa o tragedia?
Pelo morbido, coccole doppie.
Lo sanno benissimo, quando sono belli.
I nodi si sciolgono prima del bagno, perché l’acqua li stringe.

passeggiata, guinzaglio
La parola magica: passeggiata
Qual è il giro preferito del [tuo|vostro] cane?
Per un cane è il momento più bello della giornata.
La stessa strada, e mille odori nuovi.
Annusare con calma impegna un cane quanto camminare.`),
  },
  {
    nicheIds: ['parenting'],
    tradeCues: splitList('nido, asilo, tata, infanzia'),
    subjects: parseSubjects(`
nanna, pisolino
La nanna si fa desiderare
Qual è la scusa migliore sentita per non dormire?
Ogni famiglia può trovare il suo ritmo.
Le grandi domande arrivano sempre a luce spenta.
Un rituale breve, sempre nello stesso ordine, dà sicurezza.

primo giorno di scuola, rientro a scuola, zaino
Si torna tra i banchi
Chi si emoziona di più: figli o genitori?
Un po’ di preparazione alleggerisce le mattine.
Lo zaino sembra sempre più grande di loro.
Vestiti e zaino si preparano la sera prima.

giocattolo, peluche
Giocare è una cosa seria
Quale giocattolo ha segnato la [tua|vostra] infanzia?
Storie da inventare per ore.
Il preferito non è mai quello previsto.
Alternare i giochi, pochi alla volta, riaccende l’interesse.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('fiorai*, fiorist*, fioreria, fiori, floral*'),
    subjects: parseSubjects(`
fiori, rose
Lo dicono meglio i fiori
Qual è il [tuo|vostro] fiore preferito?
Non serve un’occasione per portarli a casa.
Bastano pochi steli per cambiare una giornata.
In vaso durano di più lontano da sole e termosifoni.`),
  },
];

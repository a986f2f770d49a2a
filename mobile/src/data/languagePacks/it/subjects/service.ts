import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const serviceSubjects: SubjectGroup[] = [
  {
    nicheIds: ['travel'],
    tradeCues: splitList('agritur*, hotel, albergo, campeggio, turis*, escursion*'),
    subjects: parseSubjects(`
trekking, escursione, montagna
Il panorama va guadagnato
È più dura la salita o la discesa?
Qualche ora lassù vale una settimana di pausa.
In cima anche un panino diventa un banchetto.
Prima di partire si controlla il meteo e si scarica la mappa.

spiaggia, mare
Il richiamo del mare
Sabbia o scogli?
Al resto pensa il rumore delle onde.
Per quanto lo si conosca, ci si ferma sempre a guardarlo.
Al mattino presto la luce è morbida e il posto non manca.

road trip, camper, on the road
Anche la strada è viaggio
Al volante o alla playlist?
Fermarsi dove si vuole è già vacanza.
Le soste migliori non erano sulla mappa.
Le tappe brevi lasciano spazio alle deviazioni.

valigia, bagaglio
L’arte di chiudere la valigia
Valigia pronta da giorni o fatta all’ultimo?
Viaggiare leggeri è già riposarsi.
C’è sempre un vestito che torna a casa senza essere uscito.
L’indispensabile viaggia nel bagaglio a mano.`),
  },
  {
    nicheIds: ['travel', 'photography'],
    tradeCues: splitList('agritur*, hotel'),
    subjects: parseSubjects(`
tramonto, alba, luce dorata
Quando il cielo dà spettacolo
Alba o tramonto?
Una luce che vale il viaggio.
Dura pochi minuti, e tutti fanno silenzio.
I colori migliori arrivano spesso con il sole sotto l’orizzonte.`),
  },
  {
    nicheIds: ['marketing'],
    tradeCues: splitList('coach*, consulen*, freelance, grafic*, web*, podcast*'),
    subjects: parseSubjects(`
newsletter, email marketing
Una mail che viene voglia di aprire
Quale newsletter [leggi|leggete] davvero?
Un appuntamento diretto, senza algoritmi in mezzo.
Prima dell’invio il dito esita sempre un po’.
Una mail, un’idea, un solo link.

seo
Farsi trovare al momento giusto
[Arrivi|Arrivate] mai alla seconda pagina di Google?
I prossimi clienti stanno già cercando una risposta.
La SEO somiglia a un orto: si raccoglie mesi dopo.
Ogni domanda frequente dei clienti merita una sua pagina.

logo, identità visiva, branding
Riconoscibili al primo sguardo
Quale logo [sapresti|sapreste] disegnare a memoria?
L’immagine giusta parla prima delle parole.
Dietro una forma semplice ci sono decine di prove.
Un buon logo si legge anche in piccolo e in bianco e nero.

sito web, sito internet
Il sito è la prima vetrina
Cosa [ti|vi] fa chiudere subito un sito?
Una porta aperta a ogni ora.
La parte più lunga è decidere cosa togliere.
Un sito si prova prima di tutto dal telefono.

podcast, puntata
Da mettere in cuffia
Dove [ascolti|ascoltate] i podcast?
Il prossimo tragitto sembrerà troppo corto.
Il meglio esce quando ci si dimentica del microfono.
Una stanza arredata suona meglio di una vuota.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('idraul*, termoidraul*, caldai*'),
    subjects: parseSubjects(`
termosifone, caldaia, riscaldamento
Al caldo si pensa prima del freddo
Riscaldamento acceso subito o maglione a oltranza?
Una casa calda è un pensiero in meno.
I guasti scelgono sempre il giorno più freddo.
Un termosifone libero da tende e panni scalda meglio.

rubinetto, sifone
Quando tutto scorre liscio
[Sai|Sapete] dove si chiude l’acqua in casa?
Un piccolo problema preso in tempo resta piccolo.
Qui un lavoro riuscito è quello di cui ci si dimentica.
Se il contatore gira a rubinetti chiusi, c’è una perdita.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('officina, autofficina, meccanic*, gommist*'),
    subjects: parseSubjects(`
gomme, pneumatici
Tutto poggia sulle gomme
A quando risale l’ultimo controllo della pressione?
Per mettersi in strada senza pensieri.
L’usura di una gomma racconta come si guida.
La pressione si controlla a freddo, una volta al mese.

tagliando
Chi fa manutenzione va lontano
Quanti chilometri segna il contachilometri?
Meglio una sosta in officina che una a bordo strada.
Il rumorino sparisce sempre davanti al meccanico.
Il controllo va fissato qualche settimana prima di un viaggio.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('music*, canto, chitarr*, pianofort*, danza, ballo'),
    subjects: parseSubjects(`
chitarra, pianoforte
Una nota dopo l’altra
Quale brano [sogni|sognate] di saper suonare?
Non c’è un’età per la prima canzone.
Un giorno il passaggio impossibile viene da solo.
Un passaggio difficile si studia prima molto lentamente.

danza, ballo, coreografia
Si aprano le danze
Quale canzone [ti|vi] fa alzare ogni volta?
Solo il primo passo mette soggezione.
A un certo punto si smette di contare.
Filmarsi mostra quello che lo specchio nasconde.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('pulizi*'),
    subjects: parseSubjects(`
pulizie, vetri
Che bello il profumo di pulito
Quale faccenda [cederesti|cedereste] subito?
Rientrare e non avere più niente da fare.
L’ultima occhiata prima di chiudere la porta ripaga di tutto.
Si pulisce sempre dall’alto verso il basso.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('ripetizioni, insegnant*, tutor, doposcuola'),
    subjects: parseSubjects(`
esame, maturità, interrogazione
Anche a studiare si impara
Si studia meglio al mattino o alla sera?
Con un metodo, la montagna diventa una scala.
Niente vale il momento in cui tutto torna.
Ripetere senza appunti funziona meglio che rileggere.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('commercialist*, contabil*'),
    subjects: parseSubjects(`
fattura, contabilità, partita iva
Conti in ordine, testa libera
Scartoffie: subito o all’ultimo giorno?
Meno tempo tra le carte, più tempo per il lavoro.
Manca sempre una ricevuta, ed è sempre la più importante.
Un quarto d’ora di ordine a settimana evita giornate di recupero.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('bici*, cicl*, mtb'),
    subjects: parseSubjects(`
bici, bicicletta, catena
Pronti a pedalare?
Asfalto o sterrato?
Il prossimo giro comincia da qui.
Una bici a posto si riconosce dal silenzio.
La catena si pulisce e si asciuga prima di lubrificarla.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('scuola guida, autoscuol*'),
    subjects: parseSubjects(`
patente, foglio rosa
Prossima fermata: la patente
Qual è la manovra più temuta?
La libertà comincia dalla prima guida.
La prima partenza in salita non si scorda mai.
Pochi quiz ogni giorno rendono più di una maratona finale.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('calzol*'),
    subjects: parseSubjects(`
scarpe, scarponi, stivali, suola
Ancora tanta strada da fare
Da quale paio di scarpe non [ti separeresti|vi separereste] mai?
Un buon paio merita di durare.
Ogni suola racconta come cammina chi la porta.
Le scarpe bagnate si asciugano lontano dal termosifone.`),
  },
];

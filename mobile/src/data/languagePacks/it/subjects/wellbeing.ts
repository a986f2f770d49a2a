import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const wellbeingSubjects: SubjectGroup[] = [
  {
    nicheIds: ['fitness'],
    tradeCues: splitList('sport*, running, corsa, crossfit, boxe'),
    subjects: parseSubjects(`
squat
Squat: odio e amore
Il giorno gambe: atteso o temuto?
Spesso bastano due correzioni per sentire la differenza.
Il giorno dopo, il verdetto lo danno le scale.
Tutto il piede resta a terra e le ginocchia seguono le punte.

plank, addominali
Il minuto più lungo è in plank
Qual è il [tuo|vostro] record di plank?
Per cominciare basta un pezzo di pavimento.
Il cronometro non è mai stato così lento.
Quando la schiena si inarca, la serie è finita.

manubri, bilanciere, sala pesi, stacco
La forza cresce serie dopo serie
Quale esercizio non manca mai in scheda?
Tutti hanno iniziato con il bilanciere vuoto.
Un giorno il carico che spaventava diventa il riscaldamento.
Segnare i carichi è il modo più semplice per vedere i progressi.

running, maratona, correre
Un chilometro alla volta
Si corre con la musica o in silenzio?
La parte più dura è allacciarsi le scarpe.
Dietro ogni arrivo ci sono uscite che nessuno ha visto.
Nelle uscite lente si deve riuscire a chiacchierare.

stretching, mobilità
Qualche minuto per sciogliersi
Lo stretching: rito fisso o grande assente?
Un momento per muoversi senza gare.
I progressi si misurano in millimetri, poi un giorno si vedono.
Ci si allunga senza molleggiare e senza arrivare al dolore.`),
  },
  {
    nicheIds: ['yoga'],
    tradeCues: splitList('pilates, medit*, benessere, massag*, olistic*, spa'),
    subjects: parseSubjects(`
meditazione
Sedersi, respirare, ricominciare
Meditare: meglio al mattino o alla sera?
Qualche minuto senza niente da dimostrare.
La mente scappa e la si riporta lì. La pratica è questa.
Tre minuti al giorno, alla stessa ora, sono un ottimo inizio.

yin, nidra, rilassamento
Anche rallentare è pratica
Cosa [ti|vi] aiuta a rallentare?
Una coperta, un cuscino e nient’altro da fare.
A volte restare fermi è la posizione più difficile.
Da fermi ci si raffredda presto: meglio avere un paio di calze.

vinyasa, saluto al sole
Un respiro, un movimento
Quale posizione [aspetti|aspettate] a ogni lezione?
Per il tempo di una sequenza, gli impegni aspettano fuori.
A un certo punto si smette di contare e tutto scorre.
Se il fiato si accorcia, la posizione del bambino è sempre concessa.

pilates
Pilates, questione di precisione
Quale esercizio [ti|vi] fa tremare di più?
Si scoprono muscoli mai sentiti prima.
Da fuori sembra facile. Dal tappetino, molto meno.
Cinque ripetizioni lente valgono più di venti di corsa.

massaggio, massaggi
Un massaggio, e il mondo aspetta
Schiena, collo o piedi: da dove si comincia?
Un momento in cui nessuno chiede niente.
Il primo sospiro dice che la pausa è cominciata.
Chiedere più o meno pressione è sempre una buona idea.`),
  },
  {
    nicheIds: ['hair'],
    tradeCues: splitList('barb*'),
    subjects: parseSubjects(`
balayage, schiariture, colpi di sole
Un po’ di luce tra i capelli
Riflessi caldi o freddi?
L’aria di chi è appena rientrato dalle vacanze.
È con la piega che i riflessi vengono fuori.
I capelli schiariti gradiscono una maschera a settimana.

colore, tinta
Cambia il colore, cambia tutto
Quale colore [oseresti|osereste] per un giorno?
A volte basta un riflesso per riscoprirsi.
Il risciacquo ha sempre la sua suspense.
L’acqua tiepida conserva il colore meglio di quella calda.

taglio, caschetto
Questione di forbici
Cambio netto o solo una spuntatina?
Il taglio giusto si nota ogni mattina.
Il momento più bello è il primo sguardo allo specchio.
Una foto di riferimento spiega più di tante parole.

frangia
L’eterno dilemma della frangia
Frangia: sì, no o mai più?
Cambiare look senza toccare le lunghezze.
Pochi colpi di forbice e lo sguardo è un altro.
La frangia si asciuga per prima, finché è ancora docile.

ricci
Ogni riccio un capriccio
Ricci all’aria o con il diffusore?
Con il taglio giusto trovano posto da soli.
Non esistono due teste ricce uguali.
I ricci si districano da bagnati, con il balsamo.

barba
La barba è questione di linee
Barba corta o bella piena?
Contorni puliti cambiano tutto il viso.
Qui si decide tutto in un millimetro.
La barba si regola da asciutta: bagnata sembra più lunga.`),
  },
  {
    nicheIds: ['beauty'],
    tradeCues: splitList('unghie, nail*, onicotec*, estet*, ciglia'),
    subjects: parseSubjects(`
manicure, unghie, smalto, nail art, semipermanente
Stile fino alla punta delle dita
Nude o colore acceso?
Un piccolo piacere da guardare tutto il giorno.
La scelta del colore è sempre la parte più lunga.
Una goccia d’olio ogni sera tiene morbide le cuticole.

ciglia, sopracciglia
È tutta questione di sguardo
Effetto naturale o più intenso?
Al mattino, un pensiero in meno davanti allo specchio.
Un millimetro basta a cambiare un’espressione.
Uno scovolino pulito rimette tutto in ordine in un attimo.

pulizia viso, trattamento viso, siero, skincare
Un momento per la pelle
Quanti passaggi ha la [tua|vostra] routine serale?
Una pausa vera, a occhi chiusi.
Ogni pelle ha la sua storia, e si parte ascoltandola.
Meglio introdurre un solo prodotto nuovo alla volta.

make up, rossetto
Il make-up è un gioco serio
Quale prodotto non esce mai dalla trousse?
Somigliarsi, con qualcosa in più.
Il momento più bello è il primo sguardo allo specchio.
Una tonalità si controlla sempre alla luce del giorno.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('fisioter*, osteopat*'),
    subjects: parseSubjects(`
cervicale, schiena, postura
Ascoltare il corpo è il primo passo
Quante ore al giorno [passi|passate] alla scrivania?
Ogni caso è diverso: si parte da una valutazione.
Dietro lo stesso fastidio ci sono storie molto diverse.
Annotare quando compare un fastidio aiuta a descriverlo alla visita.`),
  },
];

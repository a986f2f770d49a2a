import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const serviceSubjects: SubjectGroup[] = [
  {
    nicheIds: ['books'],
    tradeCues: splitList('auteur, schrij*, bibliothe*, uitgever*, boekhandel'),
    subjects: parseSubjects(`
boek, roman, leestip
Nog één hoofdstuk dan
Welk boek ligt er nu op [jouw|uw] nachtkastje?
Er past altijd nog een boek op de stapel.
Sommige verhalen blijven lang na de laatste bladzijde hangen.
Lees de eerste bladzijde, die zegt meer dan de achterflap.

thriller, detective
Dat wordt laat vanavond
[Raad jij|Raadt u] de dader meestal op tijd?
Voor wie slaap toch al overschat vond.
Wegleggen lukt nooit op het geplande moment.
Sla de achterflap over, die verklapt vaak te veel.

kinderboek, prentenboek, voorlezen
Nog een keer!
Welk boek [kende jij|kende u] vroeger uit het hoofd?
Samen lezen is het fijnste kwartier van de dag.
Eén zin overslaan wordt meteen opgemerkt.
Laat kinderen zelf kiezen, ook als het weer hetzelfde boek is.

leesclub, boekenclub
Eén boek, zoveel meningen
Over welk boek [raak jij|raakt u] niet uitgepraat?
Napraten maakt een boek twee keer zo leuk.
Soms lijkt het of iedereen een ander boek las.
Markeer tijdens het lezen één zin om te bespreken.`),
  },
  {
    nicheIds: ['marketing'],
    tradeCues: splitList(
      '*coach*, copywrit*, tekstschrij*, webdesign*, virtual*, consult*, social media*',
    ),
    subjects: parseSubjects(`
website, webshop, homepage, seo
De voordeur van elk bedrijf
Waarop [haak jij|haakt u] af bij een website?
Een duidelijke site werkt ook buiten kantooruren door.
Schrappen kost meer tijd dan schrijven.
Bekijk elke pagina eerst op een telefoon.

nieuwsbrief, mailing, e-mailmarketing
Een plekje in de inbox
Welke nieuwsbrief [open jij|opent u] altijd?
Een goede mail voelt als post van een bekende.
De verzendknop blijft een beetje spannend.
Houd het bij één onderwerp en één knop per mail.

content, reels, social media, contentplanning
Goede content begint met een idee
Wat kost [jou|u] meer tijd: bedenken of maken?
Met een plan wordt posten een stuk lichter.
De snelste post doet het soms het best.
Elke vraag van een klant is een idee voor een post.

coaching, coachtraject, kennismakingsgesprek
Het begint met een goed gesprek
Welke stap [stel jij|stelt u] al een tijdje uit?
Hardop denken gaat beter met z'n tweeën.
Na de beste vraag blijft het vaak even stil.
Maak de eerste stap zo klein dat die vandaag nog lukt.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('boekhoud*, account*, administrat*, belasting*, financ*'),
    subjects: parseSubjects(`
aangifte, btw, belastingaangifte, boekhouding, administratie, bonnetjes
Cijfers op orde, hoofd leeg
Meteen bijhouden of alles op het laatste moment?
Minder papierwerk is meer tijd voor het echte werk.
Er duikt altijd nog ergens een bonnetje op.
Maak van elk bonnetje meteen een foto.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('bijles*, huiswerk*, docent*, leraar, taal*, *onderwijs'),
    subjects: parseSubjects(`
bijles, examen, examens, examentraining, wiskunde, huiswerk
Tot het kwartje valt
Welk vak [vond jij|vond u] het lastigst?
Soms is één andere uitleg al genoeg.
Het mooiste moment blijft: o, zit dat zo.
Overhoren werkt beter dan nog eens doorlezen.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('schoonma*, poets*, glazenwas*, ruitenwas*, opruim*'),
    subjects: parseSubjects(`
schoonmaak, schoonmaken, poetsen, opruimen
Opgeruimd staat netjes
Welk klusje [stel jij|stelt u] het langst uit?
Binnenkomen en alles is al gedaan.
Nog één keer omkijken als alles klaar is: heerlijk.
Werk van boven naar beneden, dan hoeft niets twee keer.

ramen, ruiten
Weer helder zicht
Zelf doen of liever uit handen geven?
Schone ramen maken de hele kamer lichter.
Goed werk is hier juist onzichtbaar.
Was ramen niet in de volle zon, want dat geeft strepen.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('loodgieter*, install*, verwarming*, sanitair*, elektri*'),
    subjects: parseSubjects(`
ketel, verwarming, radiator, warmtepomp
Warm de winter door
Op hoeveel graden staat [jouw|uw] thermostaat?
Een warm huis zonder omkijken, daar gaat het om.
Niemand denkt aan de verwarming, tot de eerste koude dag.
Plan onderhoud voordat het stookseizoen begint.

kraan, afvoer, leiding, buitenkraan
Water hoort te blijven stromen
[Weet jij|Weet u] waar de hoofdkraan zit?
Op tijd laten kijken scheelt een hoop dweilen.
Het meeste werk zit straks uit het zicht.
Draai de hoofdkraan eens per jaar dicht en open, dan blijft die soepel.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('garage*, auto*, banden*, fiets*, rijwiel*'),
    subjects: parseSubjects(`
banden, winterbanden, zomerbanden, bandenwissel
Met goede banden de weg op
Wanneer [heb jij|hebt u] de bandenspanning voor het laatst gecheckt?
Banden in orde? Dan rijdt het meteen een stuk fijner.
Een band vertelt precies hoe ermee gereden is.
Controleer de bandenspanning elke maand.

apk, keuring, onderhoudsbeurt, onderhoud
Zorgeloos de weg op
Ruim op tijd plannen of op het nippertje?
Even laten nakijken en weer gerust op pad.
Dat ene geluidje is in de werkplaats altijd ineens weg.
Loop af en toe zelf de verlichting na.

fiets, fietsen, e-bike, bakfiets, racefiets
Alles gaat beter op de fiets
Door weer en wind, of alleen als het droog is?
Op een fijne fiets valt zelfs tegenwind mee.
Een ketting die stil loopt, klinkt het mooist.
Harde banden trappen lichter en gaan minder snel lek.`),
  },
];

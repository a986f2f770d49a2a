import type { SubjectGroup } from '../../../../domain/writing/subjects';
import { parseSubjects } from '../../parseSubjects';
import { splitList } from '../../splitList';

export const wellbeingSubjects: SubjectGroup[] = [
  {
    nicheIds: ['fitness'],
    tradeCues: splitList('crossfit, *trainer, *sport*, hardlo*, loop*, fysio*, kine*, *boks*'),
    subjects: parseSubjects(`
krachttraining, gewichten, dumbbells, kettlebell
Sterker, herhaling voor herhaling
Welke oefening [sla jij|slaat u] het liefst over?
Sterk zijn hoeft niet om te beginnen.
Wat eerst zwaar was, is op een dag de warming-up.
Eerst de techniek, dan pas meer gewicht.

squat, lunges, leg day
Vandaag zijn de benen aan de beurt
Benen trainen: haat of liefde?
Met iemand die meekijkt, voelt elke herhaling zekerder.
De trap vertelt de volgende dag hoe het ging.
Houd de knieën in dezelfde richting als de tenen.

deadlift, deadliften
Oppakken, neerzetten, trots zijn
Op welk gewicht [mik jij|mikt u]?
Weinig voelt zo goed als een stang die loskomt van de vloer.
Vlak voor de lift wordt het even helemaal stil.
Houd de stang de hele weg dicht bij de benen.

hardlopen, marathon, duurloop, hardloopgroep, start to run
Kilometer voor kilometer
Lopen met muziek of zonder?
Veters strikken is de grootste stap.
De eerste kilometer zegt nooit iets over de rest.
Op een rustig tempo lukt praten nog in hele zinnen.

bootcamp, groepsles, groepslessen, hiit, spinning
Samen zweten gaat makkelijker
Welk nummer sleept [jou|u] door de laatste minuut?
In een groep lukt die laatste ronde ineens wel.
Vooraf zucht iedereen, achteraf straalt iedereen.
Begin iets rustiger dan nodig lijkt, dan blijft er wat over voor het eind.

training, workout, personal training
Beginnen is het halve werk
Sporten in de ochtend of in de avond?
Een vaste afspraak werkt beter dan wachten op motivatie.
De zin komt vaak pas na de warming-up.
Zet trainingen in de agenda, net als elke andere afspraak.

boksen, kickboksen, boksles
Handschoenen aan, hoofd leeg
Ooit al op een bokszak geslagen?
Even alleen maar bezig zijn met de volgende stoot.
Drie minuten duren nergens zo lang als hier.
Adem uit bij elke stoot.`),
  },
  {
    nicheIds: ['yoga', 'fitness'],
    tradeCues: splitList('pilates*, mindful*, adem*, wellness, *yoga*'),
    subjects: parseSubjects(`
yoga, yogales, yogalessen, vinyasa, hatha
Even alleen de mat
Naar welke houding [kijk jij|kijkt u] altijd uit?
Lenig zijn hoeft niet, komen is genoeg.
Dezelfde houding voelt elke dag anders.
Stokt de adem, ga dan iets minder diep in de houding.

yin, yin yoga, yoga nidra
Langzaam mag ook
Stilliggen: heerlijk of een hele opgave?
Even nergens heen en niets te presteren.
Niets doen blijkt vaak de moeilijkste oefening.
Leg een deken klaar, want een lichaam in rust koelt snel af.

pilates, reformer
Kleine beweging, groot verschil
Welke spier [ontdekte jij|ontdekte u] pas door pilates?
Rustig, precies en pittiger dan het eruitziet.
Het lijkt zo makkelijk, tot het trillen begint.
Langzamer bewegen maakt een oefening vaak juist zwaarder.

meditatie, mediteren, ademwerk, ademhaling
Adem in, adem uit
Waar [kom jij|komt u] het best tot rust?
Een moment waarop er even niets hoeft.
Afdwalen en terugkomen: dat is de hele oefening.
Begin met twee minuten op een vast moment van de dag.`),
  },
  {
    nicheIds: ['hair'],
    tradeCues: splitList('barb*, *kapper*, kapsalon, kapster'),
    subjects: parseSubjects(`
balayage, highlights, blond
Alsof de zon het zelf deed
Warme of koele tinten?
Een paar lichtere lokken en alles oogt anders.
Pas na het föhnen laat de kleur zich echt zien.
Gebruik hittebescherming, want opgelicht haar is kwetsbaarder.

haarkleur, kleuring, uitgroei, koper
Kleur doet zoveel
Welke haarkleur [zou jij|zou u] ooit nog willen proberen?
Een frisse kleur en de spiegel is weer een feestje.
Het uitspoelen blijft het spannendste moment.
Met lauw water wassen houdt de kleur langer mooi.

krul, krullen
Elke krul heeft een eigen wil
Aan de lucht drogen of met de diffuser?
Met de juiste coupe vallen krullen vanzelf mooier.
Geen twee krullenbossen zijn hetzelfde.
Knijp krullen droog met een katoenen shirt in plaats van te wrijven.

kapsel, coupe, knipbeurt, bob, pony, knippen
Dat net-geknipt-gevoel
Alleen de puntjes of eens iets heel anders?
Een frisse coupe doet meer dan een nieuwe outfit.
Die eerste blik in de spiegel verveelt nooit.
Neem een foto mee, die zegt meer dan een beschrijving.

fade, skin fade, opscheer
Strak tot in de nek
Low, mid of high fade?
Vers geknipt loopt toch anders de deur uit.
Een goede overgang is millimeterwerk.
Om de twee à drie weken bijwerken houdt een fade strak.

baard
Een baard verdient onderhoud
Stoppels of een volle baard?
Achteroverleunen en er strak weer uit komen.
De lijnen maken het verschil.
Trim een baard altijd droog, want nat haar lijkt langer.

bruidskapsel, opsteekkapsel
Haar voor een grote dag
Strak opgestoken of lekker losjes?
Een kapsel voor alle foto's én de dansvloer.
Er zitten altijd meer speldjes in dan iemand denkt.
Draag iets met knoopjes, dan hoeft er niets over het hoofd.`),
  },
  {
    nicheIds: ['beauty'],
    tradeCues: splitList(
      'nagel*, nail*, wimper*, pedicure, massage*, masseu*, visagi*, schoonheid*, huid*',
    ),
    subjects: parseSubjects(`
nagels, gellak, gelnagels, biab, manicure, nail art
Nagels om naar te blijven kijken
Naturel of een opvallende kleur?
Een klein detail waar [je|u] de hele dag plezier van hebt.
De kleur kiezen is vaak het lastigste deel.
Elke dag een drupje nagelriemolie houdt de randjes netjes.

pedicure, voeten
Voeten verdienen ook aandacht
Wanneer kregen [jouw|uw] voeten voor het laatst aandacht?
Even zitten, en daarna als nieuw de deur uit.
Ze dragen ons de hele dag en komen toch als laatste aan de beurt.
Knip teennagels recht af en niet te kort.

wimpers, wimperlift, lash lift, wimperextensions
Wat een oogopslag
Subtiel of lekker vol?
Opstaan en al bijna klaar zijn.
Precisiewerk, haartje voor haartje.
Borstel wimpers elke ochtend even zachtjes in model.

wenkbrauwen, brows, brow lift
Wenkbrauwen maken het gezicht
Strak in model of lekker natuurlijk?
Een kleine behandeling die meteen opvalt.
Eén haartje kan het verschil maken.
Epileer bij daglicht en neem tussendoor afstand van de spiegel.

gezichtsbehandeling, facial, huidverzorging, skincare
Tijd voor [je|uw] huid
Welk product [gebruik jij|gebruikt u] echt elke dag?
Ogen dicht en even helemaal niets.
Geen huid is hetzelfde, en dat houdt het vak boeiend.
Probeer één nieuw product tegelijk, dan is duidelijk wat werkt.

make-up, lippenstift, visagie
Een beetje kleur doet wonderen
Zonder welk product [ga jij|gaat u] de deur niet uit?
Helemaal [jezelf|uzelf], met net dat beetje extra.
Het mooiste moment is de eerste blik in de spiegel.
Bekijk een kleur altijd even bij daglicht.

massage, ontspanningsmassage, hotstone
Schouders omlaag
Nek, rug of voeten: wat mag er eerst?
Telefoon uit en even niets hoeven.
Die diepe zucht na een paar minuten zegt genoeg.
Plan erna niets dringends, dan duurt de rust langer.`),
  },
  {
    nicheIds: [],
    tradeCues: splitList('tattoo*, tatoe*'),
    subjects: parseSubjects(`
tattoo, tatoeage, fineline, sleeve, flash
Een verhaal in inkt
Welke tattoo staat nog op [jouw|uw] lijstje?
Dat idee in [je|uw] hoofd verdient een schets.
Het stencil zit, en dan begint het echt.
Houd een nieuwe tattoo uit de zon en krab er niet aan.`),
  },
];

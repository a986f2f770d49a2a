import { parseAngles } from '../../parseAngles';

export const generalAngles = parseAngles(`
engage
Hoe [ben je|bent u] hier eigenlijk terechtgekomen?
Via een tip, een zoekopdracht of puur toeval? Daar <ben ik|zijn we> echt benieuwd naar.
Of het nu jaren geleden was of vanochtend: fijn dat [je|u] er bent.

engage
Wat [wil je|wilt u] achter de schermen zien?
De voorbereiding, de spullen of juist de dingen die misgaan?
Wat van binnenuit routine lijkt, is van buitenaf vaak het leukst.

engage
Waar [lees jij|leest u] dit nu?
Gezocht: [je|uw] woonplaats en één ding dat een bezoeker daar echt niet mag missen.
Het liefst iets wat in geen enkele gids staat.

engage
Ruimte voor een kleine overwinning
Wat is er laatst gelukt, ook al heeft niemand het gemerkt?
Dat eindeloos uitgestelde telefoontje telt zeker mee.

engage
Wat wilde [je|u] worden toen [je|u] zeven was?
Iets met dieren, iets met raketten of iets met een heel grote graafmachine?
Misschien zit daar nu meer van in een gewone dag dan gedacht.

engage
Muziek, podcast of doodse stilte?
Wat staat er bij [jou|u] aan als er echt iets af moet?
Concrete tips zijn zeer welkom.

engage
Een uur cadeau
Het huishouden is verboden en niemand heeft iets nodig. Wat [doe je|doet u] ermee?
Het eerste antwoord dat opkomt, is waarschijnlijk het eerlijke.

engage
Wat wilde [je|u] altijd al weten over <mijn|ons> werk?
Van buitenaf heeft elk vak zijn raadsels. Vandaag is een mooi moment om ernaar te vragen.
Juist de simpele vragen hebben anderen meestal ook.

engage
Welk advies is echt blijven hangen?
Het meeste gaat het ene oor in en het andere uit. Maar soms gaat een zin een leven lang mee.
Welke is dat bij [jou|u], en van wie kwam hij?

engage
Lijstje, app of alles in het hoofd?
Iedereen heeft een systeem om de week door te komen, al is het de achterkant van een envelop.
Hoe ziet dat van [jou|u] eruit, en werkt het een beetje?

engage
Wie verdient er vandaag een pluim?
Er is vast een kleine zaak of iemand bij [jou|u] in de buurt die het altijd goed doet.
Hier is ruimte om dat eens hardop te zeggen.

engage
Waarover [kun jij|kunt u] zo een uur praten?
Iedereen weet stiekem alles van iets, en vaak heeft dat niets met werk te maken.
Hoe specifieker, hoe liever <ik het hoor|we het horen>.

teach
Zo komt er sneller een bruikbaar antwoord
In een goed eerste bericht staat waar het om gaat, wat al is geprobeerd en wanneer het nodig is.
Een foto of een voorbeeld scheelt vaak een hoop heen en weer.

teach
Een nuttige review is zo geschreven
Eén zin over wat [je|u] zocht en één over wat opviel. Een echt detail zegt meer dan vijf sterren.
Voor een zelfstandige is zo'n review bovendien goud waard.

teach
Prijzen vergelijken begint bij wat erin zit
Achter bijna dezelfde omschrijving zitten vaak grote verschillen in tijd, materiaal en nazorg.
Wie overal dezelfde vragen stelt, ziet meestal snel wat het best past.

teach
Deze vraag loont bij iedereen met vakkennis
“Wat wordt hierbij het vaakst over het hoofd gezien?” En dan gewoon luisteren.
Vaak komt precies dat ter sprake waar [je|u] zelf nooit naar had gevraagd.

teach
Iets nieuws beginnen? Eerst lenen, dan kopen
Een paar keer proberen zegt meer over de benodigde spullen dan een week reviews lezen.
Daarna kan het geld naar dat ene ding dat steeds van pas kwam.

teach
De foto vooraf wordt het vaakst vergeten
Wie er middenin zit, ziet nauwelijks vooruitgang. Een foto of notitie met datum legt het begin vast.
Terugkijken helpt vooral op dagen dat niets lijkt op te schieten.

teach
De eerste stap mag belachelijk klein zijn
“Alles eindelijk regelen” blijft maanden op de lijst staan. “Nummer opzoeken” is vandaag nog klaar.
Blijft ook dat liggen, dan kan het nog een maatje kleiner.

teach
Een belangrijke datum [plan je|plant u] achterstevoren
Vanaf de dag zelf terugrekenen, en dan eerst iedereen benaderen van wie hulp nodig is.
De agenda van een ander is het enige wat zich niet laat opjagen.

teach
Nog geen idee wat het moet worden?
Een paar voorbeelden die bevallen en één dat echt niet kan: het verschil daartussen zegt het meest.
Daarmee wordt elk adviesgesprek een stuk makkelijker.

story
Het meeste werk haalt nooit een post
Achter alles wat hier te zien is, zit voorbereiden, nakijken en opruimen waar niemand een foto van maakt.
Spannend is dat zelden. Maar daar komen de goede resultaten wel vandaan.

story
Makkelijk lijkt het altijd pas achteraf
Wie ergens goed in is, heeft heel wat pogingen achter de rug die niemand hoeft te zien.
Een fijne gedachte voor iedereen die net ergens aan begint.

story
Sommige details vallen pas op als ze ontbreken
Nog één keer controleren, netjes afwerken, antwoord geven op de hele vraag.
Bijna niemand begint erover, en toch is het elke keer de moeite waard.

story
Een compliment gaat verrassend lang mee
Zeggen dat iemand goed werk levert kost een paar tellen. De ander denkt er soms jaren later nog aan.
Dank aan iedereen die daar weleens de tijd voor neemt.

story
“Even snel” bestaat niet
Het begint met een kleinigheid, daarachter zit de volgende en opeens is de middag om.
En toch lijkt het de keer erna weer een klusje van vijf minuten.

story
Uitgeleerd is een raar woord
Wie zich ergens in verdiept, komt steeds nieuwe vragen tegen die er eerst niet leken te zijn.
Precies dat houdt het werk leuk.

story
Af is een onderschat gevoel
Na de laatste stap komt dat korte moment waarop er niets meer te verbeteren valt.
Daar mag best even van genoten worden voordat het volgende begint.

story
Een bedankje, zomaar
Er is online eindeloos veel te zien, en toch [ben je|bent u] nu even hier.
Dat <vind ik|vinden we> niet vanzelfsprekend.

soft_sell
Benieuwd of [je|u] hier aan het goede adres bent?
Een korte omschrijving is genoeg voor een eerlijk antwoord, ook als dat een keer nee is.
Vragen staat vrij.

soft_sell
Een half idee is genoeg om te beginnen
Voor een eerste bericht zijn geen vaktermen nodig, en ook geen uitgewerkt plan.
<Ik hoor|We horen> graag wat er al ligt. De rest komt in het gesprek vanzelf.

soft_sell
Nieuw hier? Welkom!
De eerdere posts geven een goed beeld van wat <ik doe|we doen>.
Springt er iets uit, dan <vertel ik|vertellen we> er graag meer over.

soft_sell
Over dat berichtje dat er steeds niet van komt
Als [je|u] al een tijdje contact wilde opnemen, is vandaag daar een prima dag voor.
Twee regels zijn genoeg. Daarna <pak ik|pakken we> het op.

soft_sell
Zat het goede er nog niet tussen?
In deze posts past maar een deel van <mijn|ons> werk. Even navragen loont dus altijd.
<Ik zeg|We zeggen> gewoon eerlijk wat er kan.

soft_sell
Mooie projecten beginnen vaak met hallo
[Heb je|Hebt u] een idee dat bij <mijn|ons> werk zou kunnen passen? Dan <hoor ik|horen we> dat graag.
Ongewone voorstellen worden met extra aandacht gelezen.

soft_sell
Twintig tabbladen open en nog geen antwoord?
Gaat het over <mijn|ons> vak, dan [kun je|kunt u] het ook gewoon vragen. Dat scheelt vaak een avond zoeken.
En als <ik het niet weet, zeg ik|we het niet weten, zeggen we> dat ook.
`);

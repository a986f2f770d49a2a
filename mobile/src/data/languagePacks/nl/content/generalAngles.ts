import type { Angle } from '../../../../domain/writing/nicheContent';

export const generalAngles: Angle[] = [
  {
    postType: 'engage',
    hook: 'Hoe [ben je|bent u] hier eigenlijk terechtgekomen?',
    lines: [
      'Via een tip, een zoekopdracht of puur toeval? Daar <ben ik|zijn we> echt benieuwd naar.',
      'Of het nu jaren geleden was of vanochtend: fijn dat [je|u] er bent.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Wat [wil je|wilt u] achter de schermen zien?',
    lines: [
      'De voorbereiding, de spullen of juist de dingen die misgaan?',
      'Wat van binnenuit routine lijkt, is van buitenaf vaak het leukst.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Waar [lees jij|leest u] dit nu?',
    lines: [
      'Gezocht: [je|uw] woonplaats en één ding dat een bezoeker daar echt niet mag missen.',
      'Het liefst iets wat in geen enkele gids staat.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Ruimte voor een kleine overwinning',
    lines: [
      'Wat is er laatst gelukt, ook al heeft niemand het gemerkt?',
      'Dat eindeloos uitgestelde telefoontje telt zeker mee.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Wat wilde [je|u] worden toen [je|u] zeven was?',
    lines: [
      'Iets met dieren, iets met raketten of iets met een heel grote graafmachine?',
      'Misschien zit daar nu meer van in een gewone dag dan gedacht.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Muziek, podcast of doodse stilte?',
    lines: [
      'Wat staat er bij [jou|u] aan als er echt iets af moet?',
      'Concrete tips zijn zeer welkom.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Een uur cadeau',
    lines: [
      'Het huishouden is verboden en niemand heeft iets nodig. Wat [doe je|doet u] ermee?',
      'Het eerste antwoord dat opkomt, is waarschijnlijk het eerlijke.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Wat wilde [je|u] altijd al weten over <mijn|ons> werk?',
    lines: [
      'Van buitenaf heeft elk vak zijn raadsels. Vandaag is een mooi moment om ernaar te vragen.',
      'Juist de simpele vragen hebben anderen meestal ook.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Welk advies is echt blijven hangen?',
    lines: [
      'Het meeste gaat het ene oor in en het andere uit. Maar soms gaat een zin een leven lang mee.',
      'Welke is dat bij [jou|u], en van wie kwam hij?',
    ],
  },
  {
    postType: 'engage',
    hook: 'Lijstje, app of alles in het hoofd?',
    lines: [
      'Iedereen heeft een systeem om de week door te komen, al is het de achterkant van een envelop.',
      'Hoe ziet dat van [jou|u] eruit, en werkt het een beetje?',
    ],
  },
  {
    postType: 'engage',
    hook: 'Wie verdient er vandaag een pluim?',
    lines: [
      'Er is vast een kleine zaak of iemand bij [jou|u] in de buurt die het altijd goed doet.',
      'Hier is ruimte om dat eens hardop te zeggen.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Waarover [kun jij|kunt u] zo een uur praten?',
    lines: [
      'Iedereen weet stiekem alles van iets, en vaak heeft dat niets met werk te maken.',
      'Hoe specifieker, hoe liever <ik het hoor|we het horen>.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Zo komt er sneller een bruikbaar antwoord',
    lines: [
      'In een goed eerste bericht staat waar het om gaat, wat al is geprobeerd en wanneer het nodig is.',
      'Een foto of een voorbeeld scheelt vaak een hoop heen en weer.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Een nuttige review is zo geschreven',
    lines: [
      'Eén zin over wat [je|u] zocht en één over wat opviel. Een echt detail zegt meer dan vijf sterren.',
      "Voor een zelfstandige is zo'n review bovendien goud waard.",
    ],
  },
  {
    postType: 'teach',
    hook: 'Prijzen vergelijken begint bij wat erin zit',
    lines: [
      'Achter bijna dezelfde omschrijving zitten vaak grote verschillen in tijd, materiaal en nazorg.',
      'Wie overal dezelfde vragen stelt, ziet meestal snel wat het best past.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Deze vraag loont bij iedereen met vakkennis',
    lines: [
      '“Wat wordt hierbij het vaakst over het hoofd gezien?” En dan gewoon luisteren.',
      'Vaak komt precies dat ter sprake waar [je|u] zelf nooit naar had gevraagd.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Iets nieuws beginnen? Eerst lenen, dan kopen',
    lines: [
      'Een paar keer proberen zegt meer over de benodigde spullen dan een week reviews lezen.',
      'Daarna kan het geld naar dat ene ding dat steeds van pas kwam.',
    ],
  },
  {
    postType: 'teach',
    hook: 'De foto vooraf wordt het vaakst vergeten',
    lines: [
      'Wie er middenin zit, ziet nauwelijks vooruitgang. Een foto of notitie met datum legt het begin vast.',
      'Terugkijken helpt vooral op dagen dat niets lijkt op te schieten.',
    ],
  },
  {
    postType: 'teach',
    hook: 'De eerste stap mag belachelijk klein zijn',
    lines: [
      '“Alles eindelijk regelen” blijft maanden op de lijst staan. “Nummer opzoeken” is vandaag nog klaar.',
      'Blijft ook dat liggen, dan kan het nog een maatje kleiner.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Een belangrijke datum [plan je|plant u] achterstevoren',
    lines: [
      'Vanaf de dag zelf terugrekenen, en dan eerst iedereen benaderen van wie hulp nodig is.',
      'De agenda van een ander is het enige wat zich niet laat opjagen.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Nog geen idee wat het moet worden?',
    lines: [
      'Een paar voorbeelden die bevallen en één dat echt niet kan: het verschil daartussen zegt het meest.',
      'Daarmee wordt elk adviesgesprek een stuk makkelijker.',
    ],
  },
  {
    postType: 'story',
    hook: 'Het meeste werk haalt nooit een post',
    lines: [
      'Achter alles wat hier te zien is, zit voorbereiden, nakijken en opruimen waar niemand een foto van maakt.',
      'Spannend is dat zelden. Maar daar komen de goede resultaten wel vandaan.',
    ],
  },
  {
    postType: 'story',
    hook: 'Makkelijk lijkt het altijd pas achteraf',
    lines: [
      'Wie ergens goed in is, heeft heel wat pogingen achter de rug die niemand hoeft te zien.',
      'Een fijne gedachte voor iedereen die net ergens aan begint.',
    ],
  },
  {
    postType: 'story',
    hook: 'Sommige details vallen pas op als ze ontbreken',
    lines: [
      'Nog één keer controleren, netjes afwerken, antwoord geven op de hele vraag.',
      'Bijna niemand begint erover, en toch is het elke keer de moeite waard.',
    ],
  },
  {
    postType: 'story',
    hook: 'Een compliment gaat verrassend lang mee',
    lines: [
      'Zeggen dat iemand goed werk levert kost een paar tellen. De ander denkt er soms jaren later nog aan.',
      'Dank aan iedereen die daar weleens de tijd voor neemt.',
    ],
  },
  {
    postType: 'story',
    hook: '“Even snel” bestaat niet',
    lines: [
      'Het begint met een kleinigheid, daarachter zit de volgende en opeens is de middag om.',
      'En toch lijkt het de keer erna weer een klusje van vijf minuten.',
    ],
  },
  {
    postType: 'story',
    hook: 'Uitgeleerd is een raar woord',
    lines: [
      'Wie zich ergens in verdiept, komt steeds nieuwe vragen tegen die er eerst niet leken te zijn.',
      'Precies dat houdt het werk leuk.',
    ],
  },
  {
    postType: 'story',
    hook: 'Af is een onderschat gevoel',
    lines: [
      'Na de laatste stap komt dat korte moment waarop er niets meer te verbeteren valt.',
      'Daar mag best even van genoten worden voordat het volgende begint.',
    ],
  },
  {
    postType: 'story',
    hook: 'Een bedankje, zomaar',
    lines: [
      'Er is online eindeloos veel te zien, en toch [ben je|bent u] nu even hier.',
      'Dat <vind ik|vinden we> niet vanzelfsprekend.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Benieuwd of [je|u] hier aan het goede adres bent?',
    lines: [
      'Een korte omschrijving is genoeg voor een eerlijk antwoord, ook als dat een keer nee is.',
      'Vragen staat vrij.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Een half idee is genoeg om te beginnen',
    lines: [
      'Voor een eerste bericht zijn geen vaktermen nodig, en ook geen uitgewerkt plan.',
      '<Ik hoor|We horen> graag wat er al ligt. De rest komt in het gesprek vanzelf.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Nieuw hier? Welkom!',
    lines: [
      'De eerdere posts geven een goed beeld van wat <ik doe|we doen>.',
      'Springt er iets uit, dan <vertel ik|vertellen we> er graag meer over.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Over dat berichtje dat er steeds niet van komt',
    lines: [
      'Als [je|u] al een tijdje contact wilde opnemen, is vandaag daar een prima dag voor.',
      'Twee regels zijn genoeg. Daarna <pak ik|pakken we> het op.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Zat het goede er nog niet tussen?',
    lines: [
      'In deze posts past maar een deel van <mijn|ons> werk. Even navragen loont dus altijd.',
      '<Ik zeg|We zeggen> gewoon eerlijk wat er kan.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Mooie projecten beginnen vaak met hallo',
    lines: [
      '[Heb je|Hebt u] een idee dat bij <mijn|ons> werk zou kunnen passen? Dan <hoor ik|horen we> dat graag.',
      'Ongewone voorstellen worden met extra aandacht gelezen.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Twintig tabbladen open en nog geen antwoord?',
    lines: [
      'Gaat het over <mijn|ons> vak, dan [kun je|kunt u] het ook gewoon vragen. Dat scheelt vaak een avond zoeken.',
      'En als <ik het niet weet, zeg ik|we het niet weten, zeggen we> dat ook.',
    ],
  },
];

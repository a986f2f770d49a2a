import type { NicheContent } from '../../../../domain/writing/nicheContent';

export const occasionAngles: NicheContent['occasionAngles'] = {
  newYear: [
    {
      postType: 'engage',
      hook: 'Gelukkig nieuwjaar!',
      lines: [
        'Wat [wil je|wilt u] dit jaar vaker doen, gewoon omdat het leuk is?',
        'De kleine voornemens houden het vaak het langst vol.',
      ],
    },
    {
      postType: 'story',
      hook: 'Een heel jaar, nog helemaal leeg',
      lines: [
        'Vandaag hoeft er nog geen plan te liggen. Een koude oliebol en een frisse neus zijn begin genoeg.',
        'De beste wensen, met fijne mensen en veel om naar uit te kijken.',
      ],
    },
  ],
  valentines: [
    {
      postType: 'engage',
      hook: 'Een vraag voor Valentijnsdag',
      lines: [
        'Welk klein, alledaags gebaar zegt [jou|u] meer dan een bos rozen?',
        'Vrienden, familie en huisdieren doen ook mee.',
      ],
    },
    {
      postType: 'story',
      hook: 'Liefde ziet er meestal heel gewoon uit',
      lines: [
        'Een geplakte band, het laatste stukje taart, een appje met “goed thuisgekomen?”',
        'Fijne Valentijnsdag aan iedereen die aan zulke dingen denkt.',
      ],
    },
  ],
  womensDay: [
    {
      postType: 'engage',
      hook: 'Welke vrouw heeft voor [jou|u] een deur geopend?',
      lines: [
        'Op Internationale Vrouwendag is hier plek voor wie voorging, moed insprak of kennis doorgaf.',
        'Misschien is dit ook de dag om het haar zelf te zeggen.',
      ],
    },
    {
      postType: 'story',
      hook: 'Vandaag is het Internationale Vrouwendag',
      lines: [
        'Voor de vrouwen die bouwen, lesgeven, leiden en de boel draaiend houden, vaak zonder applaus.',
        'Eerlijke kansen en waardering verdienen ze op alle andere dagen net zo goed.',
      ],
    },
  ],
  easter: [
    {
      postType: 'engage',
      hook: 'De belangrijkste vraag van Pasen',
      lines: [
        'Melk, puur of wit: welke paaseitjes zijn bij [jou|u] als eerste op?',
        'En welke smaak ligt er met Pinksteren nog? Vrolijk Pasen!',
      ],
    },
    {
      postType: 'story',
      hook: 'Fijne paasdagen!',
      lines: [
        '<Ik wens|We wensen> [je|u] een lang ontbijt, een rustige dag en succes met eieren zoeken.',
        'Eentje duikt er volgens traditie pas maanden later op.',
      ],
    },
  ],
  earthDay: [
    {
      postType: 'engage',
      hook: 'Welke reparatie was het dubbel en dwars waard?',
      lines: [
        'Op de Dag van de Aarde gaat het hier over schoenen, fietsen en broodroosters met een tweede leven.',
        'Wat gaat er bij [jou|u] daardoor nog steeds mee?',
      ],
    },
    {
      postType: 'story',
      hook: 'De Dag van de Aarde begint om de hoek',
      lines: [
        'Bijna iedereen heeft een paadje, een boom of een stuk water dat nooit mag verdwijnen.',
        'Zuinig zijn op die ene plek is een mooi begin.',
      ],
    },
  ],
  mothersDay: [
    {
      postType: 'engage',
      hook: 'Welke moederuitspraak [gebruik je|gebruikt u] nu zelf?',
      lines: [
        'Voor Moederdag <verzamel ik|verzamelen we> de wijsheden van moeders en van iedereen die die rol op zich nam.',
        'Vooral die waarbij vroeger met de ogen werd gerold.',
      ],
    },
    {
      postType: 'story',
      hook: 'Voor alles wat niemand heeft gezien',
      lines: [
        'Fijne Moederdag aan iedereen die meedenkt, troost en wakker ligt tot de voordeur dichtvalt.',
        'En een warme groet aan wie deze dag moeilijk vindt.',
      ],
    },
  ],
  fathersDay: [
    {
      postType: 'engage',
      hook: 'Vaderdag vraagt om de flauwste vadergrap',
      lines: [
        'Gezocht: die ene die iedereen al honderd keer heeft gehoord en waar hij zelf het hardst om lacht.',
        'Vandaag krijgt hij eindelijk zijn publiek.',
      ],
    },
    {
      postType: 'story',
      hook: 'Op de vaders die er staan',
      lines: [
        'Fijne Vaderdag aan iedereen die luistert, langs de lijn staat en midden in de nacht nog komt ophalen.',
        'Voor wie vandaag iemand mist: een extra warme groet.',
      ],
    },
  ],
  halloween: [
    {
      postType: 'engage',
      hook: 'Tijd voor verkleedverhalen',
      lines: [
        'Wat was [je|uw] beste outfit voor Halloween, en welke moest de hele avond worden uitgelegd?',
        'Het laken op het laatste moment geldt als klassieker.',
      ],
    },
    {
      postType: 'engage',
      hook: 'Hoe gaat Halloween bij [jou|u] thuis?',
      lines: [
        'Met pompoenen en een griezelfilm, of met het licht uit en het snoep zelf opeten?',
        'Het zijn allebei erkende tradities.',
      ],
    },
  ],
  blackFriday: [
    {
      postType: 'teach',
      hook: 'Een snelle test voor Black Friday',
      lines: [
        'Wilde [je|u] het al hebben voordat de prijs in beeld kwam? Dan veel plezier ermee.',
        'Zo niet, dan helpt een uurtje wachten. Vaak is het dan alweer vergeten.',
      ],
    },
    {
      postType: 'engage',
      hook: 'Welke aankoop was elke cent waard?',
      lines: [
        'Op Black Friday <ben ik|zijn we> benieuwd waar [je|u] jaren later nog steeds blij mee bent.',
        'Het is zelden het ding met de grootste kortingssticker.',
      ],
    },
  ],
  christmas: [
    {
      postType: 'engage',
      hook: 'Wat mag er met kerst echt niet ontbreken?',
      lines: [
        'Gourmetten, die ene film of de scheve ster van de basisschool: waarover valt bij [jou|u] niet te onderhandelen?',
        'Fijne kerstdagen, met alles erop en eraan!',
      ],
    },
    {
      postType: 'story',
      hook: 'Fijne kerstdagen!',
      lines: [
        'Druk aan een lange tafel of klein en rustig: <ik wens|we wensen> [je|u] dagen die goeddoen.',
        'Bedankt dat [je|u] er dit jaar bij was.',
      ],
    },
  ],
  newYearsEve: [
    {
      postType: 'engage',
      hook: 'Voordat het jaar om is',
      lines: [
        'Welk moment uit de afgelopen twaalf maanden zou [je|u] zo nog eens willen beleven?',
        'Er hoeft geen foto van te bestaan.',
      ],
    },
    {
      postType: 'story',
      hook: 'Een fijne jaarwisseling!',
      lines: [
        'Sommige dingen gingen dit jaar volgens plan, andere vast niet. Vanavond mag er op allebei geproost worden.',
        'Bedankt voor het gezelschap en tot volgend jaar.',
      ],
    },
  ],
  other: [
    {
      postType: 'engage',
      hook: '{occasion}: [sta jij|staat u] erbij stil?',
      lines: [
        'Staat de dag vast in de agenda, of komt hij meer toevallig voorbij?',
        'Hoe dan ook <ben ik|zijn we> benieuwd wat deze dag voor [je|u] betekent.',
      ],
    },
    {
      postType: 'engage',
      hook: 'Vandaag op de kalender: {occasion}',
      lines: [
        'Waar [denk je|denkt u] dan als eerste aan?',
        'Een woord, een herinnering of een heel verhaal: alles is welkom.',
      ],
    },
    {
      postType: 'story',
      hook: '{occasion}: even stilstaan',
      lines: [
        'De meeste dagen lopen ongemerkt in elkaar over. Goed dat er soms één om wat aandacht vraagt.',
        '<Ik wens|We wensen> [je|u] vandaag een moment voor wat belangrijk is.',
      ],
    },
    {
      postType: 'engage',
      hook: '{occasion}: aan wie [denk je|denkt u]?',
      lines: [
        'Bij sommige dagen hoort meteen één bepaald gezicht.',
        'Misschien is dit een goede aanleiding om weer eens iets te laten horen.',
      ],
    },
    {
      postType: 'engage',
      hook: '{occasion}: zijn er tradities?',
      lines: [
        'Dezelfde datum ziet er in elk huis net anders uit.',
        'Wat hoort er voor [jou|u] echt bij?',
      ],
    },
    {
      postType: 'story',
      hook: 'Een groet voor vandaag: {occasion}',
      lines: [
        'Voor de een betekent deze datum veel, voor de ander is het een dag als alle andere.',
        'Hoe het voor [jou|u] ook is: fijn dat [je|u] even langskomt.',
      ],
    },
  ],
};

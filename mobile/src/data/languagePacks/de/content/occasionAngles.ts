import type { NicheContent } from '../../../../domain/writing/nicheContent';

export const occasionAngles: NicheContent['occasionAngles'] = {
  newYear: [
    {
      postType: 'engage',
      hook: 'Frohes neues Jahr!',
      lines: [
        'Wovon darf es in diesem Jahr mehr geben, einfach weil es [dir|Ihnen|euch] Freude macht?',
        'Die kleinen Vorhaben halten oft am längsten.',
      ],
    },
    {
      postType: 'story',
      hook: 'Ein ganzes Jahr, noch unbeschrieben',
      lines: [
        'Heute muss noch kein Plan stehen. Ein Neujahrsspaziergang ist Anfang genug.',
        '<Ich wünsche|Wir wünschen> [dir|Ihnen|euch] liebe Menschen und viel Grund zur Vorfreude.',
      ],
    },
  ],
  valentines: [
    {
      postType: 'engage',
      hook: 'Eine Frage zum Valentinstag',
      lines: [
        'Welche kleine Geste im Alltag sagt [dir|Ihnen|euch] mehr als jeder Rosenstrauß?',
        'Freundschaften, Familie und Haustiere sind ausdrücklich mitgemeint.',
      ],
    },
    {
      postType: 'story',
      hook: 'Liebe sieht meistens ziemlich alltäglich aus',
      lines: [
        'Ein Kaffee ans Bett, das letzte Stück Kuchen, die Frage „Gut angekommen?“ am späten Abend.',
        'Einen schönen Valentinstag allen, die an so etwas denken.',
      ],
    },
  ],
  womensDay: [
    {
      postType: 'engage',
      hook: 'Welche Frau hat [dir|Ihnen|euch] eine Tür geöffnet?',
      lines: [
        'Zum Weltfrauentag ist hier Platz für alle, die vorangegangen sind, Mut gemacht oder Wissen weitergegeben haben.',
        'Vielleicht ist heute auch der Tag, es ihr selbst zu sagen.',
      ],
    },
    {
      postType: 'story',
      hook: 'Heute ist Weltfrauentag',
      lines: [
        'Er gehört den Frauen, die gründen, lehren, leiten und den Laden am Laufen halten, oft ohne Applaus.',
        'Blumen sind schön. Faire Chancen an allen anderen Tagen sind noch schöner.',
      ],
    },
  ],
  easter: [
    {
      postType: 'engage',
      hook: 'Die wichtigste Frage zu Ostern',
      lines: [
        'Schokohase: zuerst die Ohren, zuerst die Füße oder viel zu niedlich zum Essen?',
        'Frohe Ostern, ganz gleich mit welcher Technik.',
      ],
    },
    {
      postType: 'story',
      hook: 'Frohe Ostern!',
      lines: [
        '<Ich wünsche|Wir wünschen> [dir|Ihnen|euch] ein langes Frühstück, ruhige Stunden und Erfolg bei der Eiersuche.',
        'Eins taucht ja traditionell erst Monate später auf.',
      ],
    },
  ],
  earthDay: [
    {
      postType: 'engage',
      hook: 'Welche Reparatur hat sich richtig gelohnt?',
      lines: [
        'Zum Tag der Erde geht es um Schuhe, Fahrräder und Toaster, die ein zweites Leben bekommen haben.',
        'Was ist bei [dir|Ihnen|euch] dank Reparatur bis heute im Einsatz?',
      ],
    },
    {
      postType: 'story',
      hook: 'Der Tag der Erde beginnt vor der Haustür',
      lines: [
        'Fast alle haben einen Weg, einen Baum oder ein Stück Ufer, das sie nicht missen möchten.',
        'Auf diesen einen Ort achtzugeben, ist ein guter Anfang.',
      ],
    },
  ],
  mothersDay: [
    {
      postType: 'engage',
      hook: 'Welchen Mama-Satz [sagst du|sagen Sie|sagt ihr] inzwischen selbst?',
      lines: [
        'Zum Muttertag <sammle ich|sammeln wir> die Weisheiten von Müttern und allen, die diese Rolle übernommen haben.',
        'Besonders gern die, bei denen früher die Augen gerollt wurden.',
      ],
    },
    {
      postType: 'story',
      hook: 'Für alles, was niemand gesehen hat',
      lines: [
        'Alles Liebe zum Muttertag an alle, die mitdenken, trösten und nachts wach liegen, bis die Tür geht.',
        'Und ein stiller Gruß an alle, denen dieser Tag schwerfällt.',
      ],
    },
  ],
  fathersDay: [
    {
      postType: 'engage',
      hook: 'Zum Vatertag bitte den flachsten Papa-Witz',
      lines: [
        'Gesucht ist der eine, den alle schon hundertmal gehört haben und über den er selbst am lautesten lacht.',
        'Heute bekommt er endlich sein Publikum.',
      ],
    },
    {
      postType: 'story',
      hook: 'Auf die Väter, die da sind',
      lines: [
        'Alles Gute zum Vatertag an alle, die zuhören, anfeuern und auch nachts um zwei noch abholen.',
        'Wer heute jemanden vermisst, sei besonders herzlich gegrüßt.',
      ],
    },
  ],
  halloween: [
    {
      postType: 'engage',
      hook: 'Süßes, Saures und Kostümgeschichten',
      lines: [
        'Was war zu Halloween [deine|Ihre|eure] beste Verkleidung, und welche musste den ganzen Abend erklärt werden?',
        'Das Bettlaken in letzter Minute gilt als Klassiker.',
      ],
    },
    {
      postType: 'engage',
      hook: 'Wie läuft Halloween bei [dir|Ihnen|euch]?',
      lines: [
        'Mit Kürbis und Gruselfilm oder mit Licht aus und die Süßigkeiten selbst essen?',
        'Beides sind anerkannte Bräuche.',
      ],
    },
  ],
  blackFriday: [
    {
      postType: 'teach',
      hook: 'Ein kurzer Test zum Black Friday',
      lines: [
        'War der Wunsch schon da, bevor der Preis zu sehen war? Dann viel Freude damit.',
        'Falls nicht, hilft eine Stunde Abstand. Oft ist bis dahin vergessen, worum es ging.',
      ],
    },
    {
      postType: 'engage',
      hook: 'Welcher Kauf war sein Geld wirklich wert?',
      lines: [
        'Zum Black Friday interessiert <mich|uns>, worüber [du dich|Sie sich|ihr euch] auch nach Jahren noch [freust|freuen|freut].',
        'Selten ist es das Teil mit dem größten Prozentzeichen.',
      ],
    },
  ],
  christmas: [
    {
      postType: 'engage',
      hook: 'Was darf an Weihnachten auf keinen Fall fehlen?',
      lines: [
        'Kartoffelsalat, Aschenbrödel oder der schiefe Stern aus der Grundschule: Was ist bei [dir|Ihnen|euch] nicht verhandelbar?',
        'Frohe Weihnachten, mit allem, was dazugehört!',
      ],
    },
    {
      postType: 'story',
      hook: 'Frohe Weihnachten!',
      lines: [
        'Ob laut und in großer Runde oder klein und still: <Ich wünsche|Wir wünschen> [dir|Ihnen|euch] Tage, die guttun.',
        'Danke fürs Dabeisein in diesem Jahr.',
      ],
    },
  ],
  newYearsEve: [
    {
      postType: 'engage',
      hook: 'Bevor das Jahr zu Ende geht',
      lines: [
        'Welchen Moment aus den letzten zwölf Monaten [würdest du|würden Sie|würdet ihr] gern noch einmal erleben?',
        'Es muss keiner sein, von dem es ein Foto gibt.',
      ],
    },
    {
      postType: 'story',
      hook: 'Guten Rutsch!',
      lines: [
        'Manches lief in diesem Jahr nach Plan, manches ganz bestimmt nicht. Anstoßen darf man heute auf beides.',
        'Danke für die Begleitung und bis nächstes Jahr.',
      ],
    },
  ],
  other: [
    {
      postType: 'engage',
      hook: '{occasion}: ein Thema bei [dir|Ihnen|euch]?',
      lines: [
        'Steht der Tag fest im Kalender, oder [hörst du|hören Sie|hört ihr] eher nebenbei davon?',
        'So oder so interessiert <mich|uns>, was [du damit verbindest|Sie damit verbinden|ihr damit verbindet].',
      ],
    },
    {
      postType: 'engage',
      hook: 'Heute im Kalender: {occasion}',
      lines: [
        'Was kommt [dir|Ihnen|euch] dabei als Erstes in den Sinn?',
        'Ein Wort, eine Erinnerung oder eine ganze Geschichte: Alles ist willkommen.',
      ],
    },
    {
      postType: 'story',
      hook: '{occasion}: kurz innehalten',
      lines: [
        'Die meisten Tage gehen einfach ineinander über. Gut, wenn einer um etwas Aufmerksamkeit bittet.',
        '<Ich wünsche|Wir wünschen> [dir|Ihnen|euch] heute einen Moment für das, was wichtig ist.',
      ],
    },
    {
      postType: 'engage',
      hook: '{occasion}: An wen [denkst du|denken Sie|denkt ihr]?',
      lines: [
        'Bei manchen Tagen hat man sofort einen bestimmten Menschen vor Augen.',
        'Vielleicht ist das ein guter Anlass, sich mal wieder zu melden.',
      ],
    },
    {
      postType: 'engage',
      hook: '{occasion}: Gibt es Rituale?',
      lines: [
        'Dasselbe Datum sieht in jedem Zuhause ein bisschen anders aus.',
        'Was gehört bei [dir|Ihnen|euch] dazu?',
      ],
    },
    {
      postType: 'story',
      hook: 'Ein Gruß zum Tag: {occasion}',
      lines: [
        'Den einen bedeutet dieses Datum viel, für andere ist es ein Tag wie jeder andere.',
        'Wie auch immer es bei [dir|Ihnen|euch] ist: Schön, dass [du vorbeischaust|Sie vorbeischauen|ihr vorbeischaut].',
      ],
    },
  ],
};

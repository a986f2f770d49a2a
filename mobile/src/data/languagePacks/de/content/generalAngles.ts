import type { Angle } from '../../../../domain/writing/nicheContent';

export const generalAngles: Angle[] = [
  {
    postType: 'engage',
    hook: 'Wie [bist du|sind Sie|seid ihr] eigentlich hier gelandet?',
    lines: [
      'Durch eine Empfehlung, eine Suche oder reinen Zufall? Das würde <mich|uns> wirklich interessieren.',
      'Ob schon lange oder seit heute Morgen: Schön, dass [du da bist|Sie da sind|ihr da seid].',
    ],
  },
  {
    postType: 'engage',
    hook: 'Was [möchtest du|möchten Sie|möchtet ihr] hinter den Kulissen sehen?',
    lines: [
      'Die Vorbereitung, die Ausrüstung oder lieber das, was schiefgeht?',
      'Was von innen wie Routine aussieht, ist von außen ja oft das Spannendste.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Von wo aus [liest du|lesen Sie|lest ihr] gerade mit?',
    lines: [
      'Gesucht sind der Ort und eine Sache, die man dort auf keinen Fall verpassen sollte.',
      'Am liebsten etwas, das in keinem Reiseführer steht.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Platz für kleine Erfolge',
    lines: [
      'Was ist [dir|Ihnen|euch] zuletzt gelungen, auch wenn es niemand bemerkt hat?',
      'Der ewig aufgeschobene Anruf zählt auf jeden Fall.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Was [wolltest du|wollten Sie|wolltet ihr] mit sieben werden?',
    lines: [
      'Irgendwas mit Tieren, mit Raketen oder mit einem sehr großen Bagger?',
      'Vielleicht steckt davon ja mehr im heutigen Alltag als gedacht.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Musik, Podcast oder absolute Ruhe?',
    lines: [
      'Was läuft bei [dir|Ihnen|euch], wenn wirklich etwas fertig werden muss?',
      'Konkrete Empfehlungen sind sehr willkommen.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Eine Stunde geschenkt',
    lines: [
      'Hausarbeit ist verboten, und niemand will etwas. Was [machst du|machen Sie|macht ihr] damit?',
      'Die erste Antwort im Kopf ist vermutlich die ehrliche.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Was [wolltest du|wollten Sie|wolltet ihr] schon immer über <meine|unsere> Arbeit wissen?',
    lines: [
      'Von außen hat jedes Metier seine Rätsel. Heute ist eine gute Gelegenheit zu fragen.',
      'Gerade die einfachen Fragen stellen sich meist auch andere.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Welcher Rat ist wirklich hängen geblieben?',
    lines: [
      'Das meiste geht zum einen Ohr hinein und zum anderen hinaus. Aber mancher Satz bleibt ein Leben lang.',
      'Welcher ist es bei [dir|Ihnen|euch], und von wem stammt er?',
    ],
  },
  {
    postType: 'engage',
    hook: 'Zettel, App oder alles im Kopf?',
    lines: [
      'Irgendein System für die Woche haben alle, und sei es die Rückseite eines Briefumschlags.',
      'Wie sieht [deins|Ihres|eures] aus, und wie gut funktioniert es?',
    ],
  },
  {
    postType: 'engage',
    hook: 'Wer hat heute ein Lob verdient?',
    lines: [
      'Bestimmt gibt es in [deiner|Ihrer|eurer] Nähe einen kleinen Betrieb oder einen Menschen, auf den immer Verlass ist.',
      'Hier ist Platz, das einmal laut zu sagen.',
    ],
  },
  {
    postType: 'engage',
    hook: 'Woran [merkst du|merken Sie|merkt ihr], dass Feierabend ist?',
    lines: [
      'An der Jogginghose, der Runde um den Block oder daran, dass das Handy im Flur liegen bleibt?',
      'Gute Rituale werden hier gern abgeschaut.',
    ],
  },
  {
    postType: 'teach',
    hook: 'So kommt schneller eine brauchbare Antwort',
    lines: [
      'In die erste Nachricht gehört, worum es geht, was schon versucht wurde und bis wann es gebraucht wird.',
      'Ein Foto oder ein Beispiel erspart oft das ganze Hin und Her.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Eine hilfreiche Bewertung ist schnell geschrieben',
    lines: [
      'Ein Satz dazu, was gesucht war, und einer dazu, was aufgefallen ist. Ein echtes Detail sagt mehr als fünf Sterne.',
      'Selbstständigen kann man kaum eine größere Freude machen.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Preise vergleichen heißt Leistungen vergleichen',
    lines: [
      'Hinter ähnlichen Beschreibungen stecken oft große Unterschiede bei Zeit, Material und Betreuung.',
      '[Stell|Stellen Sie|Stellt] allen dieselben Fragen, dann wird meist schnell klar, was passt.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Diese Frage lohnt sich bei allen Fachleuten',
    lines: [
      '„Was wird dabei am häufigsten übersehen?“ Danach einfach zuhören.',
      'Oft kommt genau das zur Sprache, wonach man selbst nie gefragt hätte.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Etwas Neues anfangen? Erst leihen, dann kaufen',
    lines: [
      'Ein paar Versuche verraten mehr über die nötige Ausrüstung als eine Woche Testberichte.',
      'Das Geld ist danach am besten in dem Teil angelegt, das ständig in der Hand war.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Das Vorher-Foto nicht vergessen',
    lines: [
      'Mittendrin ist Fortschritt kaum zu sehen. Ein Bild oder eine Notiz mit Datum hält den Anfang fest.',
      'Der Blick zurück lohnt sich besonders an Tagen, an denen scheinbar nichts vorangeht.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Der erste Schritt darf lächerlich klein sein',
    lines: [
      '„Endlich alles regeln“ steht monatelang auf der Liste. „Telefonnummer heraussuchen“ ist heute erledigt.',
      'Bleibt auch das liegen, geht es noch eine Nummer kleiner.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Wichtige Termine plant man rückwärts',
    lines: [
      'Vom großen Tag aus zurückrechnen und zuerst alle anfragen, deren Hilfe nötig ist.',
      'Fremde Kalender sind der einzige Teil, der sich nicht beschleunigen lässt.',
    ],
  },
  {
    postType: 'teach',
    hook: 'Noch unklar, was es werden soll?',
    lines: [
      '[Sammle|Sammeln Sie|Sammelt] ein paar Beispiele, die gefallen, und eins, das gar nicht geht. Der Unterschied verrät das Wichtigste.',
      'Damit wird jedes Beratungsgespräch leichter.',
    ],
  },
  {
    postType: 'story',
    hook: 'Das meiste schafft es nie in einen Beitrag',
    lines: [
      'Hinter allem, was hier zu sehen ist, steckt Vorbereiten, Prüfen und Aufräumen, das niemand fotografiert.',
      'Glanzvoll ist das selten. Aber genau dort entstehen die guten Ergebnisse.',
    ],
  },
  {
    postType: 'story',
    hook: 'Leicht sieht es immer erst hinterher aus',
    lines: [
      'Wer etwas richtig gut kann, hat eine Menge Versuche hinter sich, die lieber niemand sehen soll.',
      'Ein tröstlicher Gedanke für alle, die gerade irgendwo ganz am Anfang stehen.',
    ],
  },
  {
    postType: 'story',
    hook: 'Manche Details fallen nur auf, wenn sie fehlen',
    lines: [
      'Der zweite prüfende Blick, der saubere Abschluss, die Antwort auf wirklich die ganze Frage.',
      'Erwähnt wird so etwas selten. Es lohnt sich trotzdem jedes Mal.',
    ],
  },
  {
    postType: 'story',
    hook: 'Ein nettes Wort hält erstaunlich lange',
    lines: [
      'Gute Arbeit zu loben dauert ein paar Sekunden. Die andere Seite denkt manchmal noch Jahre später daran.',
      'Danke an alle, die sich diese Sekunden nehmen.',
    ],
  },
  {
    postType: 'story',
    hook: '„Nur mal eben“ gibt es nicht',
    lines: [
      'Es beginnt mit einer Kleinigkeit, dahinter wartet die nächste, und plötzlich ist Nachmittag.',
      'Beim nächsten Mal sieht es trotzdem wieder nach fünf Minuten aus.',
    ],
  },
  {
    postType: 'story',
    hook: 'Ausgelernt ist ein seltsames Wort',
    lines: [
      'Je näher man einem Thema kommt, desto mehr Fragen tauchen auf, von denen man vorher nichts ahnte.',
      'Genau das hält die Arbeit spannend.',
    ],
  },
  {
    postType: 'story',
    hook: 'Fertig ist ein unterschätztes Gefühl',
    lines: [
      'Nach dem letzten Handgriff kommt dieser kurze Moment, in dem es nichts mehr zu verbessern gibt.',
      'Es lohnt sich, ihn auszukosten, bevor das Nächste anfängt.',
    ],
  },
  {
    postType: 'story',
    hook: 'Ein Dankeschön ganz ohne Anlass',
    lines: [
      'Im Netz gibt es endlos viel zu sehen, und [du verbringst|Sie verbringen|ihr verbringt] gerade einen Moment hier.',
      'Das ist für <mich|uns> nicht selbstverständlich.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Unsicher, ob [du|Sie|ihr] hier richtig [bist|sind|seid]?',
    lines: [
      '[Beschreib|Beschreiben Sie|Beschreibt] kurz, worum es geht. Die Antwort ist ehrlich, auch wenn sie einmal Nein lautet.',
      'Eine Frage verpflichtet zu nichts.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Eine halbe Idee reicht für den Anfang',
    lines: [
      'Für eine erste Nachricht braucht es weder Fachbegriffe noch einen fertigen Plan.',
      '[Erzähl|Erzählen Sie|Erzählt] <mir|uns>, was schon feststeht. Der Rest klärt sich im Gespräch.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Neu hier? Herzlich willkommen',
    lines: [
      'Die bisherigen Beiträge geben einen guten Eindruck davon, was <ich mache|wir machen>.',
      'Wenn etwas davon neugierig macht, <erzähle ich|erzählen wir> gern mehr.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Da war doch noch diese eine Nachricht',
    lines: [
      'Falls [du dich|Sie sich|ihr euch] schon länger bei <mir|uns> melden [wolltest|wollten|wolltet]: Heute ist ein guter Tag dafür.',
      'Zwei Zeilen genügen völlig.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Das Passende war noch nicht dabei?',
    lines: [
      'In diese Beiträge passt nur ein Teil <meiner|unserer> Arbeit. Nachfragen lohnt sich also.',
      '<Ich sage|Wir sagen> offen, was möglich ist.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Gute Projekte beginnen oft mit einem Hallo',
    lines: [
      '[Hast du|Haben Sie|Habt ihr] eine Idee, die zu <meiner|unserer> Arbeit passen könnte? Dann <möchte ich|möchten wir> sie gern hören.',
      'Ungewöhnliche Vorschläge werden besonders aufmerksam gelesen.',
    ],
  },
  {
    postType: 'soft_sell',
    hook: 'Zwanzig offene Tabs und noch keine Antwort?',
    lines: [
      'Wenn es um <mein|unser> Fachgebiet geht, [frag|fragen Sie|fragt] einfach direkt. Das spart oft einen ganzen Abend Suche.',
      'Und wenn <ich etwas nicht weiß, sage ich|wir etwas nicht wissen, sagen wir> das auch.',
    ],
  },
];

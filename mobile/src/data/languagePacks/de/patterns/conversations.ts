import { parseCategory } from '../../parseCategory';

export const conversationPatterns = {
  reflection: parseCategory(`
hook: Ganz ehrlich
hook: Mal persönlich
hook: Das liegt <mir|uns> am Herzen
hook: Unter uns
hook: Was <mich|uns> bewegt
engage: Wem geht es ähnlich?
remark: Wem geht es ähnlich?
save: [Speichere dir|Speichern Sie sich|Speichert euch] das für nachdenkliche Tage.
share: [Schick|Schicken Sie|Schickt] das jemandem, der das heute lesen sollte.`),

  opinion: parseCategory(`
hook: Mal ehrlich
hook: Klartext
hook: Das muss mal gesagt werden
hook: <Meine|Unsere> Meinung
hook: Widerspruch erlaubt
engage: Wie [siehst du|sehen Sie|seht ihr] das?
remark: Zustimmung oder Einspruch?
save: Gleich für die nächste Diskussion speichern.
share: [Schick|Schicken Sie|Schickt] das jemandem, der das genauso sieht.
fallbackTag: meinung`),

  review: parseCategory(`
hook: <Mein|Unser> Fazit
hook: <Mein|Unser> Eindruck
hook: Für alle, die noch überlegen
hook: Ganz ehrlich
hook: Aus erster Hand
engage: Wie ist [dein|Ihr|euer] Eindruck?
remark: Wer kennt es auch und kann mitreden?
save: [Speichere dir|Speichern Sie sich|Speichert euch] das für später.
share: [Schick|Schicken Sie|Schickt] das jemandem, der noch überlegt.
fallbackTag: erfahrungsbericht`),

  tip: parseCategory(`
hook: Gut zu wissen
hook: <Mein|Unser> Rat
hook: Zum Merken
hook: Aus Erfahrung
hook: Das hilft wirklich
engage: Schon ausprobiert?
soft_sell: Bei Fragen <helfe ich|helfen wir> gern weiter.
remark: Schon mal ausprobiert?
remark: Was [würdest du|würden Sie|würdet ihr] ergänzen?
save: Gleich speichern, dann ist der Tipp griffbereit.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, der den Tipp brauchen kann.
fallbackTag: tippsundtricks`),

  fact: parseCategory(`
hook: Schon gewusst?
hook: Gut zu wissen
hook: Kurz erklärt
hook: Was viele nicht wissen
hook: Wissenswert
engage: War [dir|Ihnen|euch] das neu?
remark: War [dir|Ihnen|euch] das bewusst?
save: [Speichere dir|Speichern Sie sich|Speichert euch] das zum Nachlesen.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, der das noch nicht weiß.`),

  recipe: parseCategory(`
hook: Zum Nachmachen
hook: So geht’s
hook: Unbedingt probieren
hook: Für die Rezeptsammlung
hook: So lecker
engage: Wer probiert es aus?
remark: Viel Spaß beim Nachmachen.
save: [Speichere dir|Speichern Sie sich|Speichert euch] das Rezept für den nächsten Einkauf.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, der das probieren muss.
fallbackTag: rezept`),

  warning: parseCategory(`
hook: Achtung
hook: Wichtig
hook: Bitte beachten
hook: Wichtig zu wissen
hook: Bitte daran denken
remark: Lieber einmal mehr hinschauen.
save: Am besten speichern, damit es nicht untergeht.
share: [Schick|Schicken Sie|Schickt] das allen, die das wissen sollten.
fallbackTag: achtung`),

  caseStudy: parseCategory(`
hook: Aus der Praxis
hook: Ein Beispiel
hook: Das lohnt sich
hook: Kurze Bilanz
hook: Was bringt’s?
engage: Wer hat ähnliche Erfahrungen gemacht?
soft_sell: Neugierig, was bei [dir|Ihnen|euch] möglich ist? Eine Nachricht genügt.
remark: Wer hat ähnliche Erfahrungen gemacht?
save: [Speichere dir|Speichern Sie sich|Speichert euch] das als Anregung.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, dem das helfen könnte.`),

  poll: parseCategory(`
hook: Kurze Umfrage
hook: [Deine|Ihre|Eure] Meinung ist gefragt
hook: Jetzt heißt es entscheiden
hook: Hand aufs Herz
hook: Kleines Stimmungsbild
engage: Ab in die Kommentare damit.
remark: <Ich bin|Wir sind> gespannt, was vorne liegt.
save: Speichern und später nach dem Ergebnis schauen.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, der mit abstimmen sollte.
fallbackTag: umfrage`),

  adviceRequest: parseCategory(`
hook: Schwarmwissen gefragt
hook: Frage in die Runde
hook: <Ich brauche|Wir brauchen> Rat
hook: Ideen gesucht
hook: Wer weiß Rat?
engage: Vorschläge gern in die Kommentare.
remark: <Ich freue mich|Wir freuen uns> über jeden Tipp.
save: Speichern und später die Tipps nachlesen.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, der sich damit auskennt.
fallbackTag: schwarmwissen`),

  question: parseCategory(`
hook: Hand aufs Herz
hook: Frage in die Runde
hook: Mal ehrlich
hook: Reine Neugier
hook: Jetzt <bin ich|sind wir> neugierig
engage: [Erzähl|Erzählen Sie|Erzählt] es <mir|uns> in den Kommentaren.
remark: <Ich bin|Wir sind> gespannt auf die Antworten.
save: Speichern und später mitreden.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, der mitreden kann.`),

  quiz: parseCategory(`
hook: Kleines Rätsel
hook: Wer kommt drauf?
hook: Raterunde
hook: Quizfrage
hook: ~Schummeln gilt nicht
engage: Einfach in den Kommentaren mitraten.
remark: Mal sehen, wer richtigliegt.
save: Speichern und später wieder reinschauen.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, der gern rätselt.
fallbackTag: quiz`),

  openTopic: parseCategory(`
hook: Reden wir darüber
hook: Her mit den Fragen
hook: Wer redet mit?
hook: Schon mal darüber nachgedacht?
hook: Wen beschäftigt das auch?
hook: Wer hat Erfahrung damit?
hook: Schauen wir genauer hin
remark: Was [möchtest du|möchten Sie|möchtet ihr] dazu wissen? <Ich antworte|Wir antworten> in den Kommentaren.
remark: Welche Erfahrungen [hast du|haben Sie|habt ihr] damit gemacht?
save: Speichern und später die Antworten nachlesen.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, den das Thema beschäftigt.`),

  topic: parseCategory(`
hook: Reden wir darüber
hook: Ein Thema für sich
engage: Was [verbindest du|verbinden Sie|verbindet ihr] damit?
soft_sell: Wäre das etwas für [dich|Sie|euch]?
teach: Was [möchtest du|möchten Sie|möchtet ihr] dazu wissen? <Ich antworte|Wir antworten> in den Kommentaren.
remark: Was fällt [dir|Ihnen|euch] dazu als Erstes ein?
save: [Speichere dir|Speichern Sie sich|Speichert euch] das für später.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, dem das gefallen würde.`),

  thought: parseCategory(`
hook: Ganz ehrlich
hook: Mal ganz offen
hook: Unter uns
hook: <Meine|Unsere> Sicht
hook: Kleiner Denkanstoß
hook: Ohne Umschweife
engage: Wie [siehst du|sehen Sie|seht ihr] das?
remark: Wie [siehst du|sehen Sie|seht ihr] das?
save: [Speichere dir|Speichern Sie sich|Speichert euch] das zum Nachlesen.
share: [Schick|Schicken Sie|Schickt] das jemandem, der das heute lesen sollte.
fallbackTag: gedanken
fallbackTag: realtalk
fallbackTag: denkanstoß`),

  advice: parseCategory(`
hook: Gut zu wissen
hook: Zum Merken
hook: Falls [du es brauchst|Sie es brauchen|ihr es braucht]
hook: Aus der Praxis
hook: Aus Erfahrung
hook: Vielleicht hilft’s
engage: Welche Erfahrungen [hast du|haben Sie|habt ihr] damit gemacht?
remark: Welche Erfahrungen [hast du|haben Sie|habt ihr] damit gemacht?
save: [Speichere dir|Speichern Sie sich|Speichert euch] das für später.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, dem das helfen könnte.
fallbackTag: gutzuwissen
fallbackTag: wissenswertes
fallbackTag: ratgeber`),

  request: parseCategory(`
hook: Jetzt [bist du|sind Sie|seid ihr] dran
hook: Mal ehrlich
hook: Mal in die Runde
hook: Hand aufs Herz
hook: Reden wir darüber
hook: Mitreden erwünscht
engage: [Schreib|Schreiben Sie|Schreibt] es in die Kommentare.
remark: <Ich bin|Wir sind> gespannt auf die Antworten.
save: Speichern und später mitreden.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, der mitreden kann.
fallbackTag: fragedestages
fallbackTag: mitreden`),

  everyday: parseCategory(`
hook: Mal ehrlich
hook: Unter uns
hook: Das <muss ich|müssen wir> loswerden
hook: Schon gehört?
hook: Nur mal so
hook: Ganz nebenbei
hook: Mal zwischendurch
hook: Übrigens
hook: Kurz erzählt
hook: Ach ja
hook: Neues von <mir|uns>
hook: Gerade Thema bei <mir|uns>
engage: Was [sagst du|sagen Sie|sagt ihr] dazu?
remark: Was [sagst du|sagen Sie|sagt ihr] dazu?
save: [Speichere dir|Speichern Sie sich|Speichert euch] das für später.
share: [Schick|Schicken Sie|Schickt] das {audience}.
share: [Schick|Schicken Sie|Schickt] das jemandem, dem das gefallen würde.`),

  any: parseCategory(`
hook: [Hast du|Haben Sie|Habt ihr] kurz Zeit?
hook: Ganz ehrlich
hook: Unter uns
hook: Mal kurz
hook: Mal ganz direkt
hook: Gerade Thema bei <mir|uns>
hook: Für alle, die mitlesen
hook: Ohne Umschweife
hook: Ganz offen
hook: Kurz gesagt
hook: Ein paar Worte
hook: Nur ganz kurz
soft_sell: Fragen? [Schreib|Schreiben Sie|Schreibt] <mir|uns> einfach.
teach: Fragen? Gern in die Kommentare.
remark: Was [denkst du|denken Sie|denkt ihr] darüber?
share: [Schick|Schicken Sie|Schickt] das jemandem, den das interessiert.`),
};

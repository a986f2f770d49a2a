import { parseCategory } from '../../parseCategory';

export const conversationPatterns = {
  reflection: parseCategory(`
hook: Ein Gedanke, der <mich|uns> begleitet
hook: Mal ganz ehrlich
hook: Jetzt wird es kurz persönlich
hook: Einmal laut gedacht
hook: Was <mir|uns> durch den Kopf geht
engage: Wem geht es ähnlich?
engage: Wem kommt das bekannt vor?
remark: Vielleicht geht es ja jemandem ähnlich.
save: [Speichere dir|Speichern Sie sich|Speichert euch] den Gedanken, wenn er [dich|Sie|euch] anspricht.
share: [Teile|Teilen Sie|Teilt] das gern mit allen, denen es ähnlich geht.
share: [Teile|Teilen Sie|Teilt] den Gedanken gern.`),

  opinion: parseCategory(`
hook: Das muss mal gesagt werden
hook: Dazu <habe ich|haben wir> eine klare Meinung
hook: Zeit für Klartext
hook: <Meine|Unsere> ehrliche Meinung
hook: Widerspruch ist erlaubt
engage: Wie [siehst du|sehen Sie|seht ihr] das?
engage: Zustimmung oder Einspruch?
remark: So <sehe ich|sehen wir> das jedenfalls.
save: Gleich für die nächste Diskussion speichern.
share: Gleiche Meinung? Dann gern teilen.`),

  review: parseCategory(`
hook: <Mein|Unser> ehrliches Fazit
hook: <Mein|Unser> Eindruck in aller Kürze
hook: Für alle, die noch überlegen
hook: Was <ich davon halte|wir davon halten>
hook: Ein Eindruck aus erster Hand
engage: Wie ist [dein|Ihr|euer] Eindruck?
remark: <Ich bin|Wir sind> gespannt auf weitere Meinungen.
save: [Speichere dir|Speichern Sie sich|Speichert euch] den Beitrag für später.
share: [Teile|Teilen Sie|Teilt] das gern mit allen, die es interessieren könnte.
share: Gern an Neugierige weiterleiten.`),

  tip: parseCategory(`
hook: Kleiner Tipp
hook: Zum Ausprobieren
hook: Ein Tipp aus der Praxis
hook: Kleine Sache, große Wirkung
hook: Für die Merkliste
hook: Das macht einen Unterschied
hook: Das hat sich bewährt
engage: Schon ausprobiert?
engage: Was [würdest du|würden Sie|würdet ihr] ergänzen?
soft_sell: Bei Fragen <helfe ich|helfen wir> gern weiter.
remark: Oft sind es die Kleinigkeiten, die zählen.
remark: Einen Versuch ist es wert.
save: Gleich speichern, dann ist der Tipp griffbereit.
save: Am besten gleich für später speichern.
share: Gern an alle weiterleiten, die den Tipp brauchen können.
share: Hilfreich? Dann gern teilen.`),

  fact: parseCategory(`
hook: Schon gewusst?
hook: Gut zu wissen
hook: Kurz erklärt
hook: Was viele nicht wissen
hook: Für alle, die es genau wissen wollen
engage: Wer hätte es gewusst?
remark: Man lernt eben nie aus.
save: Gern zum Nachlesen speichern.
share: Gern an alle weiterleiten, die das noch nicht wissen.
share: Etwas gelernt? Dann gern teilen.`),

  recipe: parseCategory(`
hook: Ein Rezept zum Nachmachen
hook: So gelingt es zu Hause
hook: Unbedingt mal ausprobieren
hook: Das gehört in die Rezeptsammlung
hook: So wird’s gemacht
hook: Selbst gemacht schmeckt einfach gut
engage: Wer probiert es aus?
remark: Viel Freude beim Nachmachen.
save: Rezept am besten gleich speichern.
share: Das Rezept darf gern geteilt werden.`),

  warning: parseCategory(`
hook: Gut zu wissen
hook: Darauf lohnt es sich zu achten
hook: Das wird leicht übersehen
hook: Besser, man weiß es vorher
hook: Kleine Erinnerung
hook: Daran denkt man oft nicht
remark: Es lohnt sich, das im Kopf zu behalten.
save: Am besten speichern, damit es nicht untergeht.
share: Gern an alle weiterleiten, die das wissen sollten.
share: Gern teilen und weitersagen.`),

  caseStudy: parseCategory(`
hook: Ein Beispiel aus der Praxis
hook: Was eine Veränderung bewirken kann
hook: Das ist dabei herausgekommen
hook: Das Ergebnis spricht für sich
hook: Bringt das wirklich etwas?
hook: Einmal Bilanz gezogen
engage: Wer hat ähnliche Erfahrungen gemacht?
soft_sell: Neugierig, was bei [dir|Ihnen|euch] möglich ist? Eine Nachricht genügt.
remark: Ausprobieren und vergleichen lohnt sich.
save: Gern als Anregung speichern.
share: Gern an alle weiterleiten, denen das helfen könnte.
share: Hilfreich? Dann gern teilen.`),

  poll: parseCategory(`
hook: [Deine|Ihre|Eure] Meinung ist gefragt
hook: Zeit für eine kleine Umfrage
hook: Jetzt wird abgestimmt
hook: Einmal kurz Handzeichen, bitte
hook: <Ich brauche|Wir brauchen> ein Stimmungsbild
hook: Mal sehen, was die Mehrheit sagt
engage: Einfach in den Kommentaren abstimmen.
remark: Einfach in den Kommentaren abstimmen.
remark: Ab in die Kommentare damit, jede Stimme zählt.
save: Gern speichern und später nach dem Ergebnis schauen.
share: Gern teilen, damit viele mitreden.`),

  adviceRequest: parseCategory(`
hook: Jetzt ist Schwarmwissen gefragt
hook: <Ich frage|Wir fragen> einfach mal in die Runde
hook: Ideen sind willkommen
hook: Was [meinst du|meinen Sie|meint ihr] dazu?
hook: <Ich brauche|Wir brauchen> mal [deinen|Ihren|euren] Rat
engage: Vorschläge gern in die Kommentare.
remark: <Ich freue mich|Wir freuen uns> über jeden Vorschlag in den Kommentaren.
save: Gern speichern und später die Antworten nachlesen.
share: Gern an alle weiterleiten, die eine Idee haben könnten.
share: Gern teilen, jede Idee hilft.`),

  question: parseCategory(`
hook: <Ich bin|Wir sind> neugierig
hook: Hand aufs Herz
hook: Eine Frage in die Runde
hook: Das würde <mich|uns> mal interessieren
engage: [Erzähl|Erzählen Sie|Erzählt] es gern in den Kommentaren.
remark: [Erzähl|Erzählen Sie|Erzählt] es gern in den Kommentaren.
remark: <Ich freue mich|Wir freuen uns> auf die Antworten.
save: Gern speichern und später die Antworten nachlesen.
share: [Teile|Teilen Sie|Teilt] die Frage gern mit allen, die mitreden können.
share: Gern teilen, damit viele mitreden.`),

  quiz: parseCategory(`
hook: Zeit für ein kleines Rätsel
hook: Wer kommt drauf?
hook: Jetzt darf geraten werden
hook: Mal sehen, wer richtigliegt
hook: ~Schummeln gilt nicht
engage: Einfach in den Kommentaren mitraten.
remark: Einfach in den Kommentaren mitraten.
save: Gern speichern und später wieder reinschauen.
share: Gern teilen und andere mitraten lassen.`),

  openTopic: parseCategory(`
hook: Reden wir darüber
hook: Fragen erwünscht
hook: Her mit den Fragen
hook: Wer redet mit?
hook: Ein Thema, viele Fragen
hook: Zeit für eine Fragerunde
hook: Schon mal darüber nachgedacht?
hook: Darüber lohnt sich ein Austausch
hook: Neugierig auf dieses Thema?
hook: Schauen wir mal genauer hin
hook: Wen beschäftigt das auch?
hook: Zeit für einen Erfahrungsaustausch
remark: Was [möchtest du|möchten Sie|möchtet ihr] dazu wissen? <Ich antworte|Wir antworten> in den Kommentaren.
remark: Welche Fragen [hast du|haben Sie|habt ihr] dazu? <Ich beantworte|Wir beantworten> sie gern.
save: Gern speichern und später die Antworten nachlesen.
share: Gern an alle weiterleiten, die das Thema beschäftigt.`),

  topic: parseCategory(`
hook: Das hat einen eigenen Beitrag verdient
hook: Hier lohnt sich ein Blick
engage: Was [verbindest du|verbinden Sie|verbindet ihr] damit?
soft_sell: Fragen dazu? Eine kurze Nachricht genügt.
teach: Was [möchtest du|möchten Sie|möchtet ihr] dazu wissen? <Ich antworte|Wir antworten> in den Kommentaren.
remark: Darüber <könnte ich|könnten wir> lange erzählen.
save: [Speichere dir|Speichern Sie sich|Speichert euch] den Beitrag für später.
share: [Teile|Teilen Sie|Teilt] das gern, wenn [dir|Ihnen|euch] dabei jemand einfällt.`),

  thought: parseCategory(`
hook: Mal ganz ehrlich
hook: Ein Gedanke zwischendurch
hook: Ein paar offene Worte
hook: Das <wollte ich|wollten wir> mal loswerden
hook: <Meine|Unsere> Sicht der Dinge
hook: Was <mich|uns> gerade beschäftigt
hook: Reden wir mal darüber
hook: Ein kleiner Denkanstoß
hook: Ganz ohne Umschweife
hook: Einfach mal geradeheraus
hook: Ganz persönlich gesagt
hook: Einmal laut gedacht
engage: Wie [siehst du|sehen Sie|seht ihr] das?
remark: So <sehe ich|sehen wir> das jedenfalls.
save: Gern zum Nachlesen speichern.
share: [Teile|Teilen Sie|Teilt] den Gedanken gern.`),

  advice: parseCategory(`
hook: Gut zu wissen
hook: Aus der Praxis
hook: Für die Merkliste
hook: Vielleicht hilft das weiter
hook: Kurz notiert
hook: Eine kleine Anregung
hook: Das kann noch nützlich werden
hook: Schon gewusst?
hook: Das <gebe ich|geben wir> gern weiter
hook: Auf den Punkt gebracht
hook: Genauer hingeschaut
hook: Wissen zum Mitnehmen
engage: Was [meinst du|meinen Sie|meint ihr] dazu?
remark: Bei Fragen <helfe ich|helfen wir> gern weiter.
save: Am besten gleich für später speichern.
share: Gern an alle weiterleiten, denen das helfen könnte.
share: Hilfreich? Dann gern teilen.`),

  request: parseCategory(`
hook: Eine Frage in die Runde
hook: Jetzt [bist du|sind Sie|seid ihr] dran
hook: Mal kurz nachgefragt
hook: <Ich hätte|Wir hätten> da mal eine Frage
hook: Jetzt <will ich|wollen wir> es wissen
hook: <Ich bin|Wir sind> ganz Ohr
hook: Da <bin ich|sind wir> mal gespannt
hook: Was [meinst du|meinen Sie|meint ihr]?
hook: Mitreden erwünscht
hook: Eine kurze Frage an [dich|Sie|euch]
hook: Jede Antwort zählt
hook: [Du hast|Sie haben|Ihr habt] das Wort
engage: [Schreib|Schreiben Sie|Schreibt] es gern in die Kommentare.
remark: [Schreib|Schreiben Sie|Schreibt] es gern in die Kommentare.
remark: <Ich freue mich|Wir freuen uns> auf die Antworten.
save: Gern speichern und später die Antworten nachlesen.
share: [Teile|Teilen Sie|Teilt] die Frage gern mit allen, die mitreden können.
share: Gern teilen, damit viele mitreden.`),

  everyday: parseCategory(`
hook: Kurz notiert
hook: Aus dem Alltag
hook: Neues von <mir|uns>
hook: Was bei <mir|uns> so los ist
hook: Kleiner Einblick
hook: Was <mich|uns> gerade beschäftigt
hook: Mal unter uns
hook: Übrigens
hook: Gerade Thema bei <mir|uns>
hook: Das könnte [dich|Sie|euch] interessieren
hook: Wo [du gerade hier bist|Sie gerade hier sind|ihr gerade hier seid]
hook: Kurz mal zwischendurch
engage: Was [sagst du|sagen Sie|sagt ihr] dazu?
remark: <Ich bin|Wir sind> gespannt, was [du dazu sagst|Sie dazu sagen|ihr dazu sagt].
save: [Speichere dir|Speichern Sie sich|Speichert euch] den Beitrag für später.
share: [Teile|Teilen Sie|Teilt] das gern mit allen, die es interessieren könnte.
share: [Teile|Teilen Sie|Teilt] den Beitrag gern.`),

  any: parseCategory(`
hook: Was <mich|uns> gerade beschäftigt
hook: Was bei <mir|uns> gerade los ist
hook: So sieht es gerade aus
hook: Das <möchte ich|möchten wir> [dir|Ihnen|euch] erzählen
hook: Gerade Thema bei <mir|uns>
hook: Für alle, die hier mitlesen
hook: In eigener Sache
hook: Ein paar persönliche Zeilen
hook: An alle, die <mich|uns> begleiten
hook: Was <mir|uns> durch den Kopf geht
hook: Der Stand der Dinge
hook: Damit [du Bescheid weißt|Sie Bescheid wissen|ihr Bescheid wisst]
remark: Das <wollte ich|wollten wir> nicht für <mich|uns> behalten.
share: Wenn [du magst, teile|Sie mögen, teilen Sie|ihr mögt, teilt] den Beitrag gern.
share: Der Beitrag darf gern geteilt werden.`),
};

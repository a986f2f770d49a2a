import type { Calendar, Grammar, VoiceMarkers } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

const subjectOpeners = splitList(`
^ich, ^wir, ^du, ^er, ^sie, ^es, ^man, ^ihr seid, ^ihr habt, ^ihr könnt, ^das ist, ^das war,
^jetzt ist, ^jetzt sind, ^jetzt bin, ^jetzt hab*, ^heute ist, ^heute sind, ^heute bin,
^heute hab*, ^dann hat, ^dann hab*, ^dann kam, ^dann ist`);

export const grammar: Grammar = {
  stopWords: splitList(`
der, die, das, den, dem, des, ein, eine, einen, einem, einer, eines, kein, keine, keinen,
dieser, diese, dieses, diesen, diesem, jede, jeder, jedes, jeden, alle, allen, alles, mein,
meine, meinen, meinem, meiner, dein, deine, deinen, deinem, deiner, unser, unsere, unseren,
unserem, unserer, euer, eure, euren, ihre, ihren, sein, seine, ich, du, er, sie, es, wir, ihr,
man, mich, mir, dich, dir, uns, euch, ihnen, sich, und, oder, aber, denn, weil, wenn, dass,
ob, als, wie, was, wer, wo, warum, so, in, im, ins, an, am, auf, aus, bei, beim, bis, für,
fürs, mit, ohne, nach, von, vom, vor, zu, zum, zur, über, unter, um, ab, per, pro, seit,
wegen, gegen, durch, ist, sind, bin, bist, seid, war, waren, hat, haben, habe, hab, wird,
werden, kann, können, gibt, nicht, sehr, auch, noch, nur, schon, mal, ganz, bitte, mehr, viel,
viele, s, großes, riesiges, sagen, sage, einfach, vorherige, vorheriger`),
  subjectOpeners,
  sentenceOpeners: [
    ...subjectOpeners,
    ...splitList(`
^bitte, ^sorry, ^danke, ^vielen dank, ^tut uns, ^tut mir, ^komm, ^kommt, ^kommen sie, ^schau*,
^schreib, ^schreibt, ^schreiben sie, ^meld*, ^ruf, ^ruft, ^rufen sie, ^sichert, ^sichere,
^hol, ^holt, ^bring, ^bringt, ^probier*, ^bestell, ^bestellt, ^bewirb, ^bewerbt, ^bewerbung*,
^folg, ^folgt, ^folge uns, ^markier*, ^kommentier*, ^sag, ^sagt, ^lass, ^lasst, ^nimm, ^nehmt,
^gib, ^denk, ^denkt, ^achte*, ^einfach, ^jetzt, ^gern, ^gerne, ^anmeldung*, ^reservier*,
^tickets, ^eintritt, ^link in, ^infos, ^mehr infos, ^termine, ^nur noch, ^freu*, ^bin, ^sind,
^hab, ^habe, ^haben, ^so stolz, ^so happy, ^keine vorkenntnisse, ^anfänger willkommen,
^vorbestell*, ^versand, ^abholung, ^gilt, ^kostet, ^dauert`),
  ],
  runOnOpeners: splitList(`
^link in bio, ^link in der bio, ^link im profil, ^schreibt mir, ^schreibt uns, ^schreib mir,
^schreib uns, ^meldet euch, ^melde dich, ^meld dich, ^kommt vorbei, ^komm vorbei,
^kommt gern*, ^schaut vorbei, ^schaut gern*, ^jetzt buchen, ^jetzt anmelden, ^jetzt bewerben,
^jetzt termin, ^anmeldung per, ^anmeldung unter, ^anmeldung über, ^bewerbung an,
^bewerbung per, ^sorry, ^danke an, ^danke für, ^danke euch, ^vielen dank, ^eintritt frei,
^bei interesse, ^wir freuen uns, ^anfänger willkommen, ^keine vorkenntnisse, ^bitte beachten,
^was meint ihr, ^was sagt ihr, ^wie findet ihr, ^wer ist dabei, ^wer hat lust, ^wer kennt,
^bringt eure, ^bringt gern*, ^bring deine, ^kennt ihr das, ^hat jemand tipps,
^hat jemand eine*, ^habt ihr tipps, ^habt ihr ideen`),
  // A comma precedes every dependent clause, so each word that can open one keeps the comma.
  continuations: splitList(`
^und, ^oder, ^aber, ^sondern, ^denn, ^doch, ^weil, ^dass, ^ob, ^obwohl, ^wenn, ^falls, ^damit,
^sodass, ^bevor, ^nachdem, ^sobald, ^solange, ^während, ^als, ^da, ^um, ^ohne, ^statt,
^anstatt, ^außer, ^mit, ^für, ^inkl, ^inklusive, ^plus, ^sowie, ^also, ^sonst, ^dann, ^dafür,
^deshalb, ^deswegen, ^daher, ^desto, ^umso, ^nicht, ^besonders, ^vor allem, ^z b,
^zum beispiel, ^wegen, ^der, ^die, ^das, ^den, ^dem, ^denen, ^deren, ^dessen, ^in dem,
^in der, ^in denen, ^auf die, ^auf den, ^bei dem, ^bei der, ^an dem, ^von dem, ^von der, ^wo,
^warum, ^wann, ^worauf, ^wie ich, ^wie du, ^wie wir, ^wie ihr, ^wie man, ^wie es, ^wie sie,
^wie viel, ^wie sehr, ^was ich, ^was du, ^was wir, ^was ihr, ^was man, ^was sie, ^was euch,
^was dir, ^was das, ^was der, ^was die,
^was für, ^bis er, ^bis sie, ^bis es, ^bis die, ^bis der, ^bis das`),
  subordinators: splitList(`
^wenn, ^falls, ^weil, ^da, ^obwohl, ^als ich, ^als wir, ^bevor, ^nachdem, ^sobald, ^solange,
^seit ich, ^seit wir, ^seitdem, ^während, ^wer, ^je, ^egal, ^ob, ^damit, ^auch wenn, ^dass,
^anstatt, ^was ich, ^was viele, ^für alle die`),
  finiteVerbs: splitList(`
ist, sind, bin, bist, seid, war, waren, hat, habe, hab, hast, habt, haben, hatte, hatten,
wird, werden, wurde, wurden, kann, kannst, könnt, können, muss, musst, müssen, soll, sollte,
solltest, darf, will, gibt, gab, geht, ging, kommt, kam, bleibt, bleiben, macht, braucht,
brauchen, brauchst, startet, beginnt, endet, öffnet, schließt, kostet, dauert, gilt, hilft,
hält, schmeckt, liebt, lieben, mag, mögen, fällt, findet, steht, liegt, läuft, passt, wirkt,
lohnt, zählt, reicht, sieht, heißt, wächst, blüht, blühen, wartet, warten, fehlt, nervt, tut,
steigen, schläft, regnet, schlägt, sucht`),
  questionOpeners: splitList(`
^was ist euer, ^was ist eure, ^was ist dein*, ^was sind eure, ^was sind deine, ^was war euer,
^was war dein*, ^was meint, ^was meinst, ^was sagt ihr, ^was haltet, ^was hältst, ^was denkt,
^was macht ihr, ^was machst du, ^was mögt, ^was magst, ^was esst, ^was trinkt, ^was lest,
^was wollt, ^was würde*, ^was wünscht, ^was soll*, ^was hilft euch, ^welche*, ^wer von euch,
^wer kennt*, ^wer hat, ^wer ist, ^wer kommt, ^wer will$, ^wer noch, ^wen soll*, ^wen würde*, ^wie findet, ^wie findest,
^wie gefällt, ^wie oft, ^wie geht, ^wie macht ihr, ^wie trinkt, ^wie startet, ^wie war,
^wie sieht, ^wo macht, ^wo seid, ^wohin, ^worauf freut, ^habt ihr, ^hast du, ^seid ihr,
^bist du, ^kennt ihr, ^kennst du, ^kennt jemand, ^hat jemand, ^mögt ihr, ^magst du,
^wollt ihr, ^willst du, ^würdet ihr, ^würdest du, ^hättet ihr, ^wusstet ihr, ^wusstest du,
^wussten sie, ^kennen sie, ^haben sie, ^soll ich, ^sollen wir, ^lust auf, ^geht es euch,
^geht's euch, ^nutzt ihr, ^macht ihr, ^geht ihr, ^kauft ihr, ^trainiert ihr, ^esst ihr,
^trinkt ihr, ^lest ihr, ^kocht ihr, ihr lieber, du lieber, ihr eher, was meint ihr$`),
  andWords: ['und', '&'],
  butWords: ['aber'],
  choiceWords: ['oder'],
  negations: splitList('nicht, nichts, nie, niemals, niemand, kein, keine, keinen, keinem, keiner'),
  nounSuffixes: ['en', 'e', 'n', 's'],
};

export const calendar: Calendar = {
  dateWords: splitList(`
montag, dienstag, mittwoch, donnerstag, freitag, samstag, sonntag, montags, dienstags,
mittwochs, donnerstags, freitags, samstags, sonntags, *tagabend, *tagmorgen, *tagnachmittag,
mo, di, mi, fr, sa, januar, jänner, februar, märz, april, mai, juni, juli, august, september,
oktober, november, dezember, feb, aug, sept, okt, nov, dez, heute, morgen, übermorgen,
wochenende, nächste woche, nächster woche, heiligabend, silvester`),
  dateConnectors: splitList(
    'am, ab, bis, vom, von, um, im, diesen, dieses, nächsten, nächste, jeden',
  ),
  timePattern: /\buhr\b|\b\d{1,2}:\d\d\b|\bmitternacht\b/i,
};

export const voiceMarkers: VoiceMarkers = {
  singular: splitList('ich, mich, mir, mein, meine, meinen, meinem, meiner, meines'),
  plural: splitList('wir, uns, unser, unsere, unseren, unserem, unserer, unseres'),
  pluralNiches: splitList(`
*laden, *shop, *geschäft, *bäckerei, konditorei, metzgerei, *cafe, restaurant, bistro,
pizzeria, bar, kneipe, *salon, *studio, boutique, *agentur, *praxis, *kanzlei, brauerei,
*rösterei, *hof, weingut, hotel, *schule, *werkstatt, *betrieb, *verein, *handlung, gärtnerei,
tischlerei, schreinerei, apotheke, *büro, eisdiele, gasthaus, tierheim, kita,
*reinigung, bestattung*, catering, *dienst`),
  informal: splitList('du, dich, dir, dein*, komm vorbei, schreib mir, schreib uns'),
  informalGroup: splitList(`
euch, euer, eure*, habt, seid, könnt, wollt, müsst, dürft, mögt, wisst, würdet, solltet,
hättet, wusstet, esst, lest, nehmt, gebt, lasst, seht, findet ihr, meint ihr, kennt ihr,
macht ihr, sagt ihr, denkt ihr, trinkt ihr, bekommt ihr, nutzt ihr, geht ihr, ihr findet,
kauft ihr, trainiert ihr, kocht ihr,
ihr bekommt, ihr lieben, ihr lieber, kommt vorbei, kommt gern*, schaut vorbei, schaut gern*,
schreibt mir, schreibt uns`),
  formal: /[a-zäöüß,] (?:Sie|Ihnen|Ihre?[mnrs]?)\b/,
  greetings: splitList(`
^hallo, ^hi, ^hey, ^huhu, ^moin, ^servus, ^grüezi, ^grüß gott, ^guten morgen, ^guten tag,
^guten abend, ^ihr lieben, ^hallöchen, ^liebe kund*, ^liebe gäste, ^liebe community,
^liebes netzwerk`),
  signOffs: splitList(`
^liebe grüße, ^viele grüße, ^herzliche grüße, ^beste grüße, ^sonnige grüße, ^mit freundlichen,
^lg, ^glg, ^vg, ^alles liebe, ^bis bald, ^bis dann, ^herzlichst, ^eure, ^euer, ^ihr team,
^namaste, ^bussi`),
};

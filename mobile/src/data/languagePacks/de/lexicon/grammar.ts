import type { Calendar, Grammar, VoiceMarkers } from '../../../../domain/writing/lexicon';
import { splitList } from '../../splitList';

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
  articles: splitList('der, die, das, ein, eine'),
  andWords: ['und', '&'],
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
euch, euer, eure*, habt, seid, könnt, wollt, müsst ihr, dürft, mögt, wisst, würdet, solltet,
hättet, wusstet, esst, lest, nehmt, gebt, ^lasst, seht, helft, haltet, werdet, wärt,
vergesst, entschuldigt, findet ihr, meint ihr, kennt ihr, macht ihr, sagt ihr, denkt ihr,
trinkt ihr, bekommt ihr, kriegt ihr, nutzt ihr, geht ihr, kauft ihr, trainiert ihr, kocht ihr,
braucht ihr, kommt ihr, zahlt ihr, spart ihr, hört ihr, erkennt ihr, erreicht ihr, wart ihr,
ihr findet, ihr bekommt, ihr kriegt, ihr braucht, wenn ihr, falls ihr, bevor ihr, dass ihr,
weil ihr, ihr müsst, tragt ihr, fahrt ihr, ihr lieben, ihr lieber, bitte bringt, bitte denkt, bitte kommt, bitte teilt, fragt nicht,
sagt bescheid, ratet, stimmt ab, kommt vorbei, kommt gern*, schaut vorbei, schaut gern*,
schaut mal, schreibt mir, schreibt uns`),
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

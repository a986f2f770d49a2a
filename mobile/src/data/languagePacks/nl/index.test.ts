import { classifyIntent } from '../../../domain/writing/classifyIntent';
import { parseIdea } from '../../../domain/writing/parseIdea';
import { languagePack } from '.';

const { lexicon } = languagePack;
const listStatements = idea => parseIdea(idea, lexicon).statements.map(({ text }) => text);

describe('language pack nl', () => {
  it.each([
    ['mn fotos uit belgie', "m'n foto's uit België"],
    ['plek voor n kleine tattoo', 'plek voor een kleine tattoo'],
    ['onze pony bles is jarig', 'onze pony Bles is jarig'],
    ['hond uitlaten is gezond', 'hond uitlaten is gezond'],
    ['verse pompoen soep', 'verse pompoensoep'],
    ['een bon twv 50 eu', 'een bon ter waarde van 50 euro'],
  ])('repairs the spelling of "%s"', (idea, expected) => {
    expect(listStatements(idea)).toEqual([expected]);
  });

  it.each([
    ['de les gaat niet door', 'ik ben ziek'],
    ['het gaat vriezen', 'sluit je buitenkraan af'],
    ['we hebben weer verse speculaas', 'de hele winkel ruikt ernaar'],
    ['tijd voor winterbanden', 'maak nu een afspraak'],
    ['ik kom er niet uit', 'wat zouden jullie doen?'],
    ['twee glazuren getest', 'welke vinden jullie mooier?'],
  ])('splits "%s" from "%s" without punctuation', (first, second) => {
    expect(listStatements(`${first} ${second}`)).toEqual([first, second]);
  });

  it.each([
    'druk bezig met het maken van kransen',
    'ik kan een taart voor je maken met aardbeien',
    'we zoeken samen een kapsel dat werkt voor jou',
    'je weet niet hoe blij we zijn met de winkel',
    'hij hing zijn jas op, zag de bouwhoek en zei doei',
    'het gerecht van deze week is risotto',
    'alleen in het begin gaat er lucht bij',
    'je kunt de taarten bestellen via de website',
    'kinderen krijgen in de vakantie gratis toegang',
    'we hebben de vrijwilligers gisteren bedankt met taart',
    'er zijn voor zaterdag nog maar 3 tafels vrij',
    'ik laat het schilderij hier zien omdat zoveel van jullie een lief berichtje stuurden toen het hier stil was en ik ze allemaal las',
  ])('keeps the single sentence "%s" intact', idea => {
    expect(listStatements(idea)).toEqual([idea]);
  });

  it.each([
    ['na 15 jaar stop ik met de salon', 'somber'],
    ['door drukte kunnen pakketjes later aankomen', 'apology'],
    ['we zijn volgende week met verlof', 'notice'],
    ['voor en na van doodle teddy', 'showcase'],
    ['dit weekend niet op de markt bus is afgekeurd', 'apology'],
    ['henk werkt 25 jaar bij ons, nog nooit een kast laten vallen', 'milestone'],
    ['bolletje kost vanaf maart 2 euro', 'notice'],
    ['we zoeken een kok', 'hiring'],
    ['we zoeken een naam voor de burger', 'update'],
  ])('classifies "%s" as %s', (idea, expected) => {
    expect(classifyIntent(parseIdea(idea, lexicon), 'engage', lexicon)).toBe(expected);
  });

  it.each([
    ['wij helpen u graag', true],
    ['open tot 18 u vandaag', false],
  ])('detects formal address in "%s": %s', (text, expected) => {
    expect(lexicon.voiceMarkers.formal.test(text)).toBe(expected);
  });
});
